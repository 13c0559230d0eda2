// Reduces a name to its bare words, so that "Pull-Ups (Weighted)" meets "weighted pullup".
const SPELLINGS = new Map(
  Object.entries({
    1: 'single',
    bb: 'barbell',
    db: 'dumbbell',
    dumbell: 'dumbbell',
    kb: 'kettle bell',
    kettlebell: 'kettle bell',
    benchpress: 'bench press',
    bentover: 'bent over',
    bodyweight: 'body weight',
    carrie: 'carry',
    chinup: 'chin up',
    crossover: 'cross over',
    deadlift: 'dead lift',
    deadlifted: 'dead lifted',
    ext: 'extension',
    facepull: 'face pull',
    flie: 'fly',
    flye: 'fly',
    inclined: 'incline',
    kickback: 'kick back',
    legpress: 'leg press',
    one: 'single',
    overhead: 'over head',
    pressdown: 'press down',
    pulldown: 'pull down',
    pullover: 'pull over',
    pullup: 'pull up',
    pushdown: 'push down',
    pushup: 'push up',
    situp: 'sit up',
    skullcrusher: 'skull crusher',
    stepup: 'step up',
    tbar: 't bar',
    tri: 'tricep',
  }),
);

function singular(word) {
  if (/(ss|ch|sh)es$/.test(word)) return word.slice(0, -2);
  return /.[^s]s$/.test(word) && word !== 'ohs' && word !== 'kbs' ? word.slice(0, -1) : word;
}

export function nameWords(name) {
  const words =
    name
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\d]+/gu) ?? [];
  return words.map(singular).flatMap((word) => SPELLINGS.get(word)?.split(' ') ?? word);
}

/** The same for any order of the same words. */
export function signatureOf(words) {
  return [...new Set(words)].sort().join(' ');
}
