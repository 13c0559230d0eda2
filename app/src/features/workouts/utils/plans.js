// A plan is a list of lines such as "Squat, 3 sets of 5 at 100": a template, a board or a proposal.
import { canonicalExerciseName, exerciseKey } from '@platespeak/rules/exercises';
import { fitText, TEMPLATE_NAME_LIMIT } from '@platespeak/rules/fields';
import { plural, runsOfEqualSets, setText } from '@platespeak/rules/setText';

export function blankLine(unit) {
  return {
    name: '',
    sets: 1,
    reps: null,
    weight: null,
    unit,
    seconds: null,
    meters: null,
    warmup: false,
  };
}

export function linesOfSets(sets) {
  return runsOfEqualSets(sets).map(({ exercise, count, ...set }) => ({
    name: exercise,
    sets: count,
    ...numbersOf(set),
    rpe: set.rpe,
  }));
}

export function setsOfLines(lines) {
  return lines.flatMap(({ name, sets, note, ...numbers }) => {
    const exercise = canonicalExerciseName(name);
    return Array.from({ length: sets }, () => ({ ...numbers, exercise }));
  });
}

export function planOf(workout) {
  const linesOf = ({ sets, note }) =>
    linesOfSets(sets).map(({ rpe, ...line }, index) => ({
      ...line,
      note: index === 0 ? note : null,
    }));
  return {
    name: fitText(workout.name, TEMPLATE_NAME_LIMIT),
    exercises: workout.exercises.flatMap(linesOf),
  };
}

/** Neighbouring lines with one name are one exercise. */
export function linesByExercise(lines) {
  const groups = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && exerciseKey(group[0].name) === exerciseKey(line.name)) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** "3 sets of 100 kg × 5 · warm-up". */
export function lineText(line) {
  const numbers = [plural(line.sets || 0, 'set'), setText(line)].filter(Boolean).join(' of ');
  return [numbers, line.warmup && 'warm-up', line.note].filter(Boolean).join(' · ');
}

export function numbersOf({ reps, weight, unit, seconds, meters, warmup }) {
  return { reps, weight, unit, seconds, meters, warmup };
}
