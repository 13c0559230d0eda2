// One row of an export, as a set. A row maps each role in columns.js to its cell.
import { z } from 'zod';
import { fields, problemWith } from '../fields.js';
import { roundTo } from '../numbers.js';
import { numberIn, secondsIn } from './numbers.js';

export const NUMBER_ROLES = [
  'weight',
  'kg',
  'lb',
  'reps',
  'distance',
  'm',
  'km',
  'mi',
  'seconds',
  'rpe',
];

const REST_TIMERS = ['rest timer', 'ruhezeit', 'temporizador de descanso', 'minuteur de repos'];
const WARM_UPS = ['w', 'warm_up', 'warmup', 'é'];
const METERS_IN = new Map(Object.entries({ m: 1, km: 1000, mi: 1609.344, yd: 0.9144, ft: 0.3048 }));

// Nobody logs 200 km as one set, so a larger distance with no unit is in meters.
const LONGEST_IN_KM_OR_MILES = 200;

const limits = z.object({
  reps: fields.reps.nullable(),
  weight: fields.weight,
  seconds: fields.seconds.nullable(),
  meters: fields.meters.nullable(),
});

const kindOf = (row) => (row.setKind ?? '').toLowerCase();
const usedOrNull = (value) => (value === 0 ? null : value);

export const isRestTimer = (row) => REST_TIMERS.includes(kindOf(row));

/** The unit that the row or its column names, or null. */
export function unitNamedIn(row) {
  const named = row.weightUnit?.toLowerCase().slice(0, 2);
  return ['kg', 'lb'].find((unit) => unit in row || unit === named) ?? null;
}

function metersIn(row, { unit, decimalMark }) {
  const column = ['m', 'km', 'mi'].find((role) => role in row);
  const distance = numberIn(row[column ?? 'distance'] ?? '', decimalMark);
  const named = column ?? row.distanceUnit?.toLowerCase().replace(/(les?|s|\.)$/, '');
  const usual = distance > LONGEST_IN_KM_OR_MILES ? 'm' : { kg: 'km', lb: 'mi' }[unit];
  return roundTo(distance * (METERS_IN.get(named) ?? METERS_IN.get(usual)), 2);
}

/** Gives `{ set }`, or `{ reason }` for a row that cannot be one. */
export function readSet(row, { unit: fallbackUnit, decimalMark }) {
  const unit = unitNamedIn(row) ?? fallbackUnit;
  const rpe = numberIn(row.rpe ?? '', decimalMark);
  const set = {
    reps: usedOrNull(numberIn(row.reps, decimalMark)),
    weight: numberIn(row.kg ?? row.lb ?? row.weight, decimalMark),
    unit,
    seconds: usedOrNull(secondsIn(row.seconds ?? '', decimalMark)),
    meters: usedOrNull(metersIn(row, { unit, decimalMark })),
    rpe: rpe >= 1 && rpe <= 10 ? rpe : null,
    warmup: WARM_UPS.includes(kindOf(row)),
  };
  const isEmpty = set.reps === null && set.seconds === null && set.meters === null;
  const reason = isEmpty ? 'No reps, time or distance' : problemWith(limits, set);
  return reason ? { reason } : { set };
}
