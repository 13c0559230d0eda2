const line = (name, sets, more) => ({ name, sets, ...more });

const BY_EQUIPMENT = {
  fullGym: ['Squat', 'Bench Press', 'Lat Pulldown', 'Romanian Deadlift'],
  barbell: ['Squat', 'Overhead Press', 'Barbell Row', 'Romanian Deadlift'],
  machines: ['Leg Press', 'Chest Press', 'Machine Row', 'Leg Curl'],
  dumbbells: ['Goblet Squat', 'Dumbbell Shoulder Press', 'Dumbbell Row', 'Dumbbell Lunge'],
  none: ['Air Squat', 'Push-Up', 'Glute Bridge', 'Sit-Up'],
};

export function workoutFor({ equipment, unit }) {
  const best = Object.keys(BY_EQUIPMENT).find((each) => equipment.includes(each)) ?? 'none';
  const numbers = best === 'none' ? { reps: 15, weight: 0, unit } : { reps: 8, unit };
  return {
    kind: 'workout',
    name: 'Full body',
    exercises: BY_EQUIPMENT[best].map((name) => line(name, 3, numbers)),
  };
}

export function readBoard({ unit }) {
  const note = 'A sample: the scripted AI cannot see your photo';
  return {
    understood: true,
    name: 'Sample board',
    exercises: [
      line('Squat', 5, { reps: 5, unit, note: `@ 80%. ${note}` }),
      ...[21, 15, 9].map((reps) => line('Thruster', 1, { reps, unit, note: '95/65' })),
      line('Run', 4, { meters: 400, weight: 0, unit }),
    ],
  };
}
