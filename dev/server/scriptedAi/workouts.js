// The first row whose words are in the exercise's name: a form tip, and the rest in seconds.
const CUES = [
  [/split squat|lunge|step/i, 'Keep the front foot flat and lower straight down.', 90],
  [/squat/i, 'Brace before you descend, and push your knees over your toes.', 180],
  [/romanian|stiff|good morning/i, 'Push your hips back and keep your spine long.', 120],
  [/deadlift/i, 'Pull the slack out first, and keep the bar against your legs.', 180],
  [/leg press/i, 'Keep your hips on the pad all the way down.', 120],
  [
    /bench|chest press|dumbbell press/i,
    'Pin your shoulder blades back and keep your feet planted.',
    150,
  ],
  [/press/i, 'Squeeze your glutes and keep your ribs down.', 120],
  [/pull-up|chin-up|pulldown/i, 'Start from a full stretch and drive your elbows down.', 120],
  [/row\b/i, 'Hold your torso still and pull your elbows to your hips.', 90],
  [/push-up|dip/i, 'Lower under control, with your shoulders away from your ears.', 90],
  [/thrust|bridge/i, 'Tuck your chin and pause at the top.', 120],
  [/curl|extension|pushdown/i, 'Move only at the joint, and lower slowly.', 60],
  [/raise|fly|face pull/i, 'Pause at the top, with no swinging.', 60],
  [/plank|hold|sit|crunch/i, 'Keep your ribs down and breathe steadily.', 60],
  [/./, 'Stay in control through the whole range.', 90],
];

const MOTIVATION = {
  supportive: 'You showed up and did the work. Be proud of that.',
  tough: 'Adequate. The next one is better.',
  science: 'Hard sets like this one are what drive adaptation.',
  friendly: 'Another one in the books, we love to see it!',
};

/** It can only advise on what the set-phrase reader has read. */
export function readWorkout({ sets, persona }) {
  if (!sets) return { understood: false };
  const { exercise, warmup } = sets.at(-1);
  const [, formTip, restSeconds] = CUES.find(([words]) => words.test(exercise));
  const advice = {
    formTip,
    restSeconds: warmup ? 60 : restSeconds,
    motivation: MOTIVATION[persona],
  };
  return { understood: true, sets, advice };
}
