const NO_EXTRAS = { seconds: null, meters: null, warmup: false };
const SQUAT = { exercise: 'Squat', reps: 5, weight: 100, unit: 'kg', rpe: null, ...NO_EXTRAS };
const OPEN_LINE = { reps: null, weight: null, unit: 'kg', note: null, ...NO_EXTRAS };

function item(name, quantity, grams, [kcal, proteinG, carbsG, fatG]) {
  return { name, quantity, grams, kcal, proteinG, carbsG, fatG };
}

export const CANNED_ANSWERS = {
  transcribe: 'squat 3 sets of 5 at 100 kilos',
  readWorkout: {
    understood: true,
    sets: [SQUAT, SQUAT, SQUAT],
    advice: { formTip: 'Keep your chest up.', restSeconds: 120, motivation: 'Strong work.' },
  },
  estimateMeal: {
    understood: true,
    name: 'Eggs and toast',
    mealType: 'breakfast',
    daysAgo: 0,
    assumptions: 'No butter on the toast.',
    items: [
      item('Eggs', '2 large', 100, [140, 12, 1, 10]),
      item('Toast', '1 slice', 28, [80, 3, 15, 1]),
    ],
  },
  readBoard: {
    understood: true,
    name: 'Monday board',
    exercises: [
      { ...OPEN_LINE, name: 'Squat', sets: 5, reps: 5, note: '@ 80%' },
      { ...OPEN_LINE, name: 'Pull-Up', sets: 4, reps: 10, weight: 0 },
      { ...OPEN_LINE, name: 'Plank', sets: 4, seconds: 60, weight: 0 },
    ],
  },
  replyAsTrainer: { understood: true, text: 'Add **2.5 kg** next time.', proposal: null },
};

/** An AiClient that gives canned answers, and notes each call as `{ job, input }`. */
export function createFakeAiClient() {
  const calls = [];
  let answers = { ...CANNED_ANSWERS };
  let failure = null;

  const perform = (job) => async (input, signal) => {
    calls.push({ job, input });
    if (failure) throw failure;
    const answer = answers[job];
    return typeof answer === 'function' ? answer(input, signal) : answer;
  };

  return {
    ...Object.fromEntries(Object.keys(CANNED_ANSWERS).map((job) => [job, perform(job)])),
    calls,
    /** A function is given the call's input and its abort signal. */
    answerWith(job, answerOrFunction) {
      answers[job] = answerOrFunction;
    },
    /** Every job fails until `reset`. */
    failWith(error = new Error('The AI provider is down')) {
      failure = error;
    },
    reset() {
      calls.length = 0;
      answers = { ...CANNED_ANSWERS };
      failure = null;
    },
  };
}
