import { daysBetween, weekOf } from './days.js';

/** A run is still current while the period after its last one has not ended. */
function runsOf(periods, daysApart, present) {
  let run = 0;
  let longest = 0;
  let previous = null;
  for (const period of periods) {
    run = previous && daysBetween(previous, period) === daysApart ? run + 1 : 1;
    longest = Math.max(longest, run);
    previous = period;
  }
  const isAlive = previous && daysBetween(previous, present) <= daysApart;
  return { current: isAlive ? run : 0, longest };
}

/** Days in a row and weeks in a row, from the days that have a finished workout. */
export function streaksOf(trainedDays, today) {
  const days = [...new Set(trainedDays)].filter((day) => day <= today).sort();
  const weekly = runsOf(new Set(days.map(weekOf)), 7, weekOf(today));
  return { ...runsOf(days, 1, today), currentWeeks: weekly.current, longestWeeks: weekly.longest };
}
