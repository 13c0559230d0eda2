// The records to save when sets are logged or planned.
import { exerciseKey, findExercise, needsWeight } from '@platespeak/rules/exercises';
import { fitText, NOTE_LIMIT } from '@platespeak/rules/fields';
import { finishedWorkout } from '@platespeak/rules/workouts';
import { lastTimeFor } from './liftContext.js';
import { linesByExercise, numbersOf, setsOfLines } from './plans.js';

const NAMES_BY_TIME = [
  ['04:00', 'Night workout'],
  ['12:00', 'Morning workout'],
  ['17:00', 'Afternoon workout'],
  ['24:00', 'Evening workout'],
];

const orderAfter = (siblings) => (siblings.at(-1)?.order ?? -1) + 1;

export function newWorkout(moment, { name, source, templateId = null }) {
  return {
    type: 'workout',
    id: moment.newId(),
    localDay: moment.localDay,
    name: name || NAMES_BY_TIME.find(([until]) => moment.localTime < until)[1],
    startedAt: moment.timestamp,
    status: 'active',
    source,
    templateId,
    exercises: [],
  };
}

function newExercise(workout, moment, more) {
  return {
    type: 'workoutExercise',
    id: moment.newId(),
    localDay: workout.localDay,
    workoutId: workout.id,
    sets: [],
    ...more,
  };
}

export function newSet(exercise, moment, more) {
  return {
    type: 'setEntry',
    id: moment.newId(),
    localDay: exercise.localDay,
    workoutExerciseId: exercise.id,
    order: orderAfter(exercise.sets),
    completedAt: null,
    ...more,
  };
}

/** A lifted set takes the place of the next planned one. With no active workout, it starts one. */
export function recordsForSets(sets, { workout: active, source, moment }) {
  const workout = active ?? newWorkout(moment, { source });
  const exercises = workout.exercises.map((exercise) => ({
    ...exercise,
    sets: [...exercise.sets],
  }));
  const records = active ? [] : [workout];

  for (const set of sets) {
    const isOpen = (each) => !each.completedAt && each.warmup === Boolean(set.warmup);
    const sameLift = exercises.filter(
      ({ name }) => exerciseKey(name) === exerciseKey(set.exercise),
    );
    let exercise = sameLift.find((each) => each.sets.some(isOpen)) ?? sameLift.at(-1);
    if (!exercise) {
      exercise = newExercise(workout, moment, { name: set.exercise, order: orderAfter(exercises) });
      exercises.push(exercise);
      records.push(exercise);
    }
    if (!exercise.sets.some(isOpen)) {
      exercise.sets.push(newSet(exercise, moment, { warmup: Boolean(set.warmup) }));
    }

    const place = exercise.sets.findIndex(isOpen);
    exercise.sets[place] = {
      ...exercise.sets[place],
      ...numbersOf(set),
      rpe: set.rpe,
      completedAt: moment.timestamp,
    };
    records.push(exercise.sets[place]);
  }
  return records;
}

function prefilled(planned, lastTime, followsLastTime) {
  const isUnloaded = !needsWeight(findExercise(planned.exercise)?.kind);
  if (!lastTime) {
    return { ...numbersOf(planned), weight: planned.weight ?? (isUnloaded ? 0 : null) };
  }
  const isOpen = !planned.reps && !planned.seconds && !planned.meters;
  const effort = isOpen || followsLastTime(lastTime) ? lastTime : planned;
  const load = planned.weight === null || followsLastTime(lastTime) ? lastTime : planned;
  return { ...numbersOf(effort), weight: load.weight, unit: load.unit };
}

/**
 * Last time's numbers fill what the plan leaves open. They also replace a template's own, if it
 * has been trained since it was last edited.
 */
export function recordsForPlan(plan, { workout, logbook, moment }) {
  function followsLastTime(set) {
    const { workoutId } = logbook.get('workoutExercise', set.workoutExerciseId);
    return logbook.workout(workoutId).templateId === plan.id && set.completedAt > plan.updatedAt;
  }

  return linesByExercise(plan.exercises).flatMap((lines, index) => {
    const sets = setsOfLines(lines);
    const name = sets[0].exercise;
    const notes = [...new Set(lines.map((line) => line.note).filter(Boolean))];
    const note = fitText(notes.join(' · '), NOTE_LIMIT) || null;
    const exercise = newExercise(workout, moment, {
      name,
      note,
      order: orderAfter(workout.exercises) + index,
    });
    const lastTime = lastTimeFor(sets, { logbook, name, workoutId: workout.id });
    const planned = sets.map((set, order) =>
      newSet(exercise, moment, { order, ...prefilled(set, lastTime[order], followsLastTime) }),
    );
    return [exercise, ...planned];
  });
}

/** Finishing drops the sets that were never ticked. */
export function recordsForFinish(workout, { profile, moment }) {
  const unused = workout.exercises.flatMap((exercise) => {
    const planned = exercise.sets.filter((set) => !set.completedAt);
    return planned.length === exercise.sets.length ? exercise : planned;
  });
  const dropped = unused.map((record) => ({ ...record, deletedAt: moment.timestamp }));
  return [finishedWorkout(workout, moment.timestamp, profile), ...dropped];
}
