import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultTargets } from '@platespeak/rules/goals';
import { estimateMayBeOff, mealTypeAt, scaleItem } from '@platespeak/rules/meals';
import { GOAL_TYPES } from '@platespeak/rules/profile';
import * as fc from 'fast-check';
import { seeded } from '../support/seeded.js';

const itemOf = (kcal, proteinG) => ({
  quantity: '',
  grams: null,
  kcal,
  proteinG,
  carbsG: 0,
  fatG: 0,
});

test('macros exactly 25% from the calories pass the check, and more do not', () => {
  assert.deepEqual(
    [75, 125, 74, 126].map((grams) => estimateMayBeOff([itemOf(400, grams)])),
    [false, false, true, true],
  );
});

test('a meal of 0 kcal is not flagged', () => {
  assert.equal(estimateMayBeOff([itemOf(0, 0)]), false);
});

test('the time of day gives the meal type', () => {
  assert.deepEqual(['07:30', '12:00', '16:00', '19:00', '23:30'].map(mealTypeAt), [
    'breakfast',
    'lunch',
    'snack',
    'dinner',
    'snack',
  ]);
});

for (const [quantity, doubled] of [
  ['2 large', '4 large'],
  ['1,5 cups', '3 cups'],
  ['a handful', '2 × a handful'],
  ['0.5 × a handful', 'a handful'],
  ['1/2 cup', '2 × 1/2 cup'],
  ['1 cup (240 ml)', '2 × 1 cup (240 ml)'],
]) {
  test(`"${quantity}" doubles to "${doubled}"`, () => {
    assert.equal(scaleItem({ ...itemOf(100, 5), quantity }, 2).quantity, doubled);
  });
}

const anyLifter = fc.record({
  bodyWeightKg: fc.integer({ min: 9, max: 1000 }),
  goalTypes: fc.subarray(GOAL_TYPES),
});

test('default calories never go under the floor', () => {
  fc.assert(
    fc.property(anyLifter, (lifter) => assert.ok(defaultTargets(lifter).calories >= 1500)),
    seeded(500),
  );
});

test('default macros add up to the calories', () => {
  const property = fc.property(anyLifter, (lifter) => {
    const { calories, protein, carbs, fat } = defaultTargets(lifter);
    assert.ok(carbs > 0 && Math.abs(4 * protein + 4 * carbs + 9 * fat - calories) <= 2);
  });
  fc.assert(property, seeded(500));
});
