// How a set is written on screen and how it is read aloud.
import { roundTo } from './numbers.js';
import { convertWeight } from './weights.js';

const SPOKEN_UNITS = { kg: 'kilo', lb: 'pound' };
const COMPARED = ['exercise', 'reps', 'weight', 'unit', 'seconds', 'meters', 'rpe', 'warmup'];

export function plural(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "62.5 kg". A weight is rounded only when it is shown in another unit than its own. */
export function weightText(weight, unit, shownUnit = unit) {
  const decimals = unit === shownUnit ? 2 : 1;
  return `${roundTo(convertWeight(weight, unit, shownUnit), decimals)} ${shownUnit}`;
}

/** "1:30", or "1:02:30". */
export function clockText(totalSeconds) {
  const twoDigits = (value) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = twoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function distanceText(meters) {
  return meters >= 1000 ? `${roundTo(meters / 1000, 2)} km` : `${roundTo(meters, 1)} m`;
}

/** "100 kg × 5", "12 reps", "1:30" or "60 kg × 30 m". Empty for a set with no numbers yet. */
export function setText({ reps, weight, unit, seconds, meters }, shownUnit = unit) {
  const efforts = [
    reps && (weight ? reps : plural(reps, 'rep')),
    meters && distanceText(meters),
    seconds && clockText(seconds),
  ];
  const load = weight && weightText(weight, unit, shownUnit);
  return [load, efforts.filter(Boolean).join(' · ')].filter(Boolean).join(' × ');
}

/** Runs of equal sets, each as the set with a `count`. For showing and saying, never for storing. */
export function runsOfEqualSets(sets) {
  const runs = [];
  for (const set of sets) {
    const run = runs.at(-1);
    if (run && COMPARED.every((key) => run[key] === set[key])) run.count += 1;
    else runs.push({ ...set, count: 1 });
  }
  return runs;
}

/** "60 kg × 10 warm-up, 100 kg × 5 (3 sets)". */
export function runsText(sets, shownUnit) {
  const textOf = (run) =>
    [setText(run, shownUnit), run.warmup && 'warm-up', run.count > 1 && `(${run.count} sets)`]
      .filter(Boolean)
      .join(' ');
  return runsOfEqualSets(sets).map(textOf).join(', ');
}

/** "2 minutes 30 seconds". */
export function spokenDuration(totalSeconds) {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  const parts = [minutes && plural(minutes, 'minute'), seconds && plural(seconds, 'second')];
  return parts.filter(Boolean).join(' ');
}

function spokenRun({ exercise, count, reps, weight, unit, seconds, meters, warmup }) {
  const efforts = [
    reps && (count > 1 ? reps : plural(reps, 'rep')),
    meters && plural(roundTo(meters, 1), 'meter'),
    seconds && spokenDuration(seconds),
  ];
  const numbers = [
    count > 1 && `${count} sets of`,
    efforts.filter(Boolean).join(' in '),
    weight && `at ${plural(roundTo(weight, 2), SPOKEN_UNITS[unit])}`,
  ];
  const parts = [exercise, warmup && 'warm-up', numbers.filter(Boolean).join(' ')];
  return `${parts.filter(Boolean).join(', ')}.`;
}

/** "Squat, 3 sets of 5 at 100 kilos." Each set carries its `exercise`. */
export function spokenSets(sets) {
  return runsOfEqualSets(sets).map(spokenRun).join(' ');
}
