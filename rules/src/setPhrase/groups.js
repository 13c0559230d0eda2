// Stage 9: facts are gathered into groups such as "3 sets of 5 at 100". A group ends where a role
// comes up a second time, or at "then". Gives null if any token is left unexplained.
import { isOneOf } from './rewrite.js';

const MOST_FACTS = 40;

const hasRole = (group, tags) => group.facts.some((fact) => isOneOf(fact, tags));
export const couldBeEffort = ({ value }) => value >= 5 && value <= 10;

/** The number after "at" is the weight, or the effort once there is a weight. */
function settleAt(fact, group) {
  if (fact.tag !== 'at') return fact;
  const hasWeight = group.facts.some(
    ({ tag, value }) => tag === 'weight' || (tag === 'n' && value > 30),
  );
  return { ...fact, tag: hasWeight && couldBeEffort(fact) ? 'rpe' : 'weight', followsAt: true };
}

function clashes(group, facts) {
  const roleOf = ({ tag }) => (isOneOf({ tag }, 'of|repCount') ? 'of|repCount' : tag);
  const isRepeated = (fact) => !isOneOf(fact, 'n|same') && hasRole(group, roleOf(fact));
  return facts.some((fact) => isRepeated(settleAt(fact, group)));
}

function add(group, facts) {
  for (const fact of facts) group.facts.push(settleAt(fact, group));
}

/** `opener` is the pause before a group, or null where it ran straight on. */
function cutAtPauses(tokens) {
  const groups = [{ opener: 'then', facts: [] }];
  for (const token of tokens) {
    const group = groups.at(-1);
    if (isOneOf(token, ',|then|ordinal')) {
      if (group.facts.length > 0) groups.push({ opener: token.tag, facts: [] });
      else if (token.tag !== ',' && group.opener !== 'ordinal') group.opener = token.tag;
      continue;
    }
    const facts = token.facts ?? [{ ...token, followsPause: group.facts.length === 0 }];
    if (clashes(group, facts)) groups.push({ opener: null, facts: [] });
    add(groups.at(-1), facts);
  }
  return groups.filter((group) => group.facts.length > 0);
}

function continues(group, next) {
  const repeatsIt =
    hasRole(next, 'same') && hasRole(group, 'weight') && hasRole(group, 'of|repCount');
  return next.opener === ',' && !repeatsIt && !clashes(group, next.facts);
}

export function gatherGroups(tokens) {
  const isRead = tokens.every((token) => isOneOf(token, 'facts|n|,|then|ordinal'));
  if (!isRead || tokens.filter((token) => token.tag !== ',').length > MOST_FACTS) return null;

  const groups = [];
  for (const next of cutAtPauses(tokens)) {
    // "100 for 5, at 8": alone in its group, that 8 had to be taken for a weight.
    const isLoneAt = groups.length > 0 && next.facts.length === 1 && next.facts[0].followsAt;
    const facts = isLoneAt ? [{ ...next.facts[0], tag: 'at' }] : next.facts;
    if (groups.length > 0 && continues(groups.at(-1), { ...next, facts })) {
      add(groups.at(-1), facts);
    } else groups.push(next);
  }
  return groups;
}
