import { HANDS_FREE_START, respond } from '../../../app/src/features/voiceLog/utils/handsFree.js';

const NEXT = {
  exercise: 'Leg Press',
  reps: 10,
  weight: 180,
  unit: 'kg',
  seconds: null,
  meters: null,
};

/** Plays utterances or events through the machine, two seconds apart, and gives all its actions. */
function play(script, more) {
  let state = HANDS_FREE_START;
  let lastSet = null;
  return script.flatMap((line, index) => {
    const heard = typeof line === 'string' ? { transcripts: [line] } : line;
    const event = {
      kind: 'heard',
      transcripts: [],
      ending: 'finished',
      at: index * 2000,
      ...heard,
    };
    const response = respond(state, event, {
      context: { unit: 'kg', lastSet },
      nextSet: NEXT,
      doubtAbout: () => null,
      ...more,
    });
    state = response.state;
    lastSet = response.actions.find(({ sets }) => sets)?.sets.at(-1) ?? lastSet;
    return response.actions;
  });
}

const kindsOf = (actions) => actions.map(({ kind }) => kind);
const doubtAbout = (sets) => (sets[0].weight > 200 ? 'Is it right?' : null);

test('an 18-set workout is logged through the chatter around it', () => {
  const chatter = [
    'how many sets you got left',
    'I have 2 sets left',
    'come on one more',
    'yes',
    'table for 4 at 7',
    'he did 140 for 3',
  ];
  const lifts = ['squat 100', 'bench 80', 'row 70', 'OHP 50', 'curls 15', 'pushdowns 30'];
  const script = lifts.flatMap((lift, index) => [
    `${lift} for 8`,
    chatter[index],
    'same again',
    {},
    'same weight, 6 reps',
  ]);

  const actions = play([...script, 'finish workout', 'yes']);

  expect(kindsOf(actions)).toEqual([...Array(18).fill('log'), 'say', 'finish']);
  expect(
    actions.flatMap(({ sets = [] }) => sets.map(({ weight, reps }) => [weight, reps])),
  ).toEqual([100, 80, 70, 50, 15, 30].flatMap((weight) => [8, 8, 6].map((reps) => [weight, reps])));
});

test('a set split by a pause is one transcript', () => {
  expect(play(['squat 3 sets of 5', 'at 100 kilos'])).toMatchObject([
    { kind: 'log', transcript: 'squat 3 sets of 5 at 100 kilos' },
  ]);
});

test('reps counted aloud do not join the set that follows', () => {
  expect(play(['8, 9, 10', '10 reps of squats at 100'])[0].sets).toHaveLength(1);
});

test('words from long before are not joined to a set', () => {
  expect(play(['squat 3 sets of 5', { transcripts: ['at 100 kilos'], at: 60_000 }])).toEqual([]);
});

test('the start of a longer sentence is not taken for a set', () => {
  expect(play([{ transcripts: ['bench 100 for 5 is what he said', 'bench 100 for 5'] }])).toEqual(
    [],
  );
});

test('a set cut off by the recognizer is asked for again', () => {
  expect(kindsOf(play([{ transcripts: ['bench 100 for 5'], ending: 'stalled' }]))).toEqual(['say']);
});

test('finishing can be called off', () => {
  expect(kindsOf(play(['finish workout', 'no', 'yes']))).toEqual(['say', 'say']);
});

test('a doubted weight is saved only after a yes', () => {
  expect(kindsOf(play(['bench 280 for 5', 'yes'], { doubtAbout }))).toEqual(['say', 'log']);
});

test('a doubted weight can be corrected in the answer', () => {
  const actions = play(['squat 90 for 3', 'bench 280 for 5', 'no, 80'], { doubtAbout });
  expect(actions.at(-1)).toMatchObject({
    kind: 'log',
    sets: [{ exercise: 'Bench Press', weight: 80, reps: 5 }],
  });
});

test('it carries on after the recognizer fails now and then', () => {
  expect(
    play(
      Array(6)
        .fill([{ ending: 'failed' }, {}])
        .flat(),
    ),
  ).toEqual([]);
});

test('it stops when the recognizer keeps failing', () => {
  expect(kindsOf(play(Array(4).fill({ ending: 'failed' })))).toEqual(['stop']);
});

test('it stops silently on a call', () => {
  expect(play([{ ending: 'interrupted' }])).toEqual([{ kind: 'stop', words: null }]);
});
