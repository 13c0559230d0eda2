/** Nothing reads this tag, so a phrase that holds it is given up on. */
export const UNSURE = { tag: 'unsure' };

/**
 * Makes a stage from rules such as `['n kg|lb', ([number, unit], around) => token]`.
 * In one pass, the first rule whose tags match replaces them with what it returns: a token or a
 * list of tokens. A rule declines by returning nothing. `around` is the stage's context, with
 * `before(1)` and `after(1)` for the tokens on each side.
 */
export function stageOf(rules) {
  const compiled = rules.map(([pattern, replace]) => ({
    slots: pattern.split(' ').map((slot) => slot.split('|')),
    replace,
  }));

  return (tokens, context) => {
    const output = [];
    const before = (distance) => output.at(-distance) ?? {};

    function rewriteAt(start) {
      for (const { slots, replace } of compiled) {
        if (!slots.every((tags, offset) => tags.includes(tokens[start + offset]?.tag))) continue;
        const end = start + slots.length;
        const after = (distance) => tokens[end + distance - 1] ?? {};
        const replacement = replace(tokens.slice(start, end), { ...context, before, after });
        if (replacement) return { replacement, end };
      }
      return { replacement: tokens[start], end: start + 1 };
    }

    for (let index = 0; index < tokens.length;) {
      const { replacement, end } = rewriteAt(index);
      output.push(...[replacement].flat());
      index = end;
    }
    return output;
  };
}

/** Runs stages one after another. */
export function inOrder(...stages) {
  return (tokens, context) => stages.reduce((current, stage) => stage(current, context), tokens);
}

export function isOneOf(token, tags) {
  return tags.split('|').includes(token?.tag);
}
