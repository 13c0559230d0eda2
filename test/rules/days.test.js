import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localDayOf, localTimeOf, timestampAt } from '@platespeak/rules/days';
import { streaksOf } from '@platespeak/rules/streaks';
import * as fc from 'fast-check';
import { daysAgo, TODAY } from '../support/records.js';
import { seeded } from '../support/seeded.js';

function streakOf(...workouts) {
  const days = workouts.map(([instant, timeZone]) => localDayOf(instant, timeZone));
  return streaksOf(days, days.at(-1)).current;
}

const inBerlin = (...instants) => instants.map((instant) => [instant, 'Europe/Berlin']);

test('a streak runs through the start of summer time', () => {
  assert.equal(
    streakOf(
      ...inBerlin('2026-03-28T23:30+01:00', '2026-03-29T23:30+02:00', '2026-03-30T00:30+02:00'),
    ),
    3,
  );
});

test('a streak runs through the end of summer time', () => {
  assert.equal(
    streakOf(
      ...inBerlin('2026-10-24T00:30+02:00', '2026-10-25T00:30+02:00', '2026-10-26T23:30+01:00'),
    ),
    3,
  );
});

test('a streak runs through a flight from Los Angeles to New York', () => {
  const [west, east] = ['America/Los_Angeles', 'America/New_York'];
  assert.equal(
    streakOf(
      ['2026-06-01T10:00-07:00', west],
      ['2026-06-02T22:30-07:00', west],
      ['2026-06-03T19:00-04:00', east],
    ),
    3,
  );
});

test('today without a workout does not break the streak', () => {
  assert.equal(streaksOf([daysAgo(2), daysAgo(1)], TODAY).current, 2);
});

test('a whole day without one does', () => {
  assert.equal(streaksOf([daysAgo(3), daysAgo(2)], TODAY).current, 0);
});

test('a wall-clock time leads back to the same day and time, in any zone', () => {
  const zone = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Pacific/Auckland',
    'Asia/Kathmandu',
  );
  const instant = fc.date({
    min: new Date('2015-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(instant, zone, (date, timeZone) => {
    const wallClockOf = (value) => [localDayOf(value, timeZone), localTimeOf(value, timeZone)];
    assert.deepEqual(wallClockOf(timestampAt(...wallClockOf(date), timeZone)), wallClockOf(date));
  });
  fc.assert(property, seeded(1000));
});
