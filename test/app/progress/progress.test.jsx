import { singleGoal } from '@platespeak/rules/goals';
import { weighInOn } from '@platespeak/rules/progress';
import { screen } from '@testing-library/react-native';
import {
  eventually,
  openTab,
  press,
  see,
  seeNo,
  swipeAway,
  type,
} from '../../support/app/gestures.js';
import { openApp } from '../../support/app/phone.jsx';
import { daysAgo, mealOn, record, TODAY, workoutOn } from '../../support/records.js';

async function openProgress(records, options) {
  const phone = await openApp({ records, ...options });
  await openTab('Progress');
  return phone;
}

const weighIn = (day, kilos) =>
  record({ ...weighInOn(day, kilos, 'kg'), updatedAt: `${day}T07:00:00.000Z` });
const chart = (summary) => screen.findByRole('img', { name: summary });

test('an empty account is offered an import', async () => {
  await openProgress();
  await press('Import history');
  await see('Bring your history');
});

test('a lift shows its best estimate and its heaviest weight, each with its date', async () => {
  await openProgress([
    workoutOn(daysAgo(8), 'bench 100 for 1'),
    workoutOn(daysAgo(1), 'bench 90 for 8'),
  ]);
  await see('Est. 1RM 114 kg · Yesterday');
  await see('Heaviest 100 kg · Tue 24 Feb');
});

test('records are shown in the user’s unit', async () => {
  await openProgress(workoutOn(daysAgo(1), 'bench 100 for 3'), { profile: { weightUnit: 'lb' } });
  await see('220.5 lb');
});

test('a search finds a lift by its nickname', async () => {
  await openProgress(workoutOn(daysAgo(1), 'bench 90 for 8 and overhead press 50 for 5'));
  await press('Search all records');
  await type('Search your exercises', 'ohp');
  await see('Overhead Press');
  await seeNo('Bench Press');
});

test("one touch opens a lift's trend and past sets", async () => {
  await openProgress([
    workoutOn(daysAgo(8), 'bench 60 for 5'),
    workoutOn(daysAgo(1), 'bench 2x5 at 90'),
  ]);
  await press(/^Bench Press/);
  expect(await chart(/From 70 to 105 kg in 2 sessions/)).toBeOnTheScreen();
  await see('90 kg × 5 (2 sets)');
});

test('the streaks count days and weeks', async () => {
  await openProgress(
    [1, 2, 7, 8, 9, 10, 14].map((count) => workoutOn(daysAgo(count), 'bench 60 for 5')),
  );
  const tileOf = async (label) => (await screen.findByText(label)).parent.parent;
  expect(await tileOf('Day streak')).toHaveTextContent('2Day streak');
  expect(await tileOf('Longest')).toHaveTextContent('4Longest');
  expect(await tileOf('Week streak')).toHaveTextContent('3Week streak');
});

test('weekly volume has a spoken summary', async () => {
  await openProgress(workoutOn(daysAgo(7), 'squat 3x5 at 100'));
  expect(await chart(/^Weekly volume chart\. Last week 1,500 kg/)).toBeOnTheScreen();
});

test('averages leave out today and unlogged days', async () => {
  await openProgress([
    mealOn(TODAY, 'Apple', 100),
    mealOn(daysAgo(1), 'Feast', 2400),
    mealOn(daysAgo(5), 'Feast', 2000),
  ]);
  await see(/^Average 2,200 kcal/);
});

test('a first weigh-in draws a chart of one point', async () => {
  await openProgress();
  await press('Weigh in');
  await type('Body weight (kg)', '81,4');
  await press('Save');
  expect(await chart(/1 weigh-in, from 81\.4 kg/)).toBeOnTheScreen();
});

test('a weigh-in can be fixed', async () => {
  const phone = await openProgress([weighIn(daysAgo(1), 88)]);
  await press('See all weigh-ins');
  await press(/^88 kg/);
  await type('Body weight (kg)', '80');
  await press('Save');
  await eventually(() => phone.synced('bodyWeight'), [{ value: 80, localDay: daysAgo(1) }]);
});

test('a weigh-in can be deleted', async () => {
  await openProgress([weighIn(daysAgo(1), 88)]);
  await press('See all weigh-ins');
  await swipeAway(/^88 kg/);
  await see('No weigh-ins');
});

test.each([
  ['losing', 90, 86, 80],
  ['gaining', 70, 74, 80],
])('%s 4 of 10 kilos is 40 percent of the goal', async (_, start, now, target) => {
  await openProgress([
    record(singleGoal('bodyWeight', target, 'kg')),
    weighIn(daysAgo(30), start),
    weighIn(daysAgo(1), now),
  ]);
  await see('40%');
});
