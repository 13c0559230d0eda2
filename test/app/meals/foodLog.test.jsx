import { screen } from '@testing-library/react-native';
import { eventually, field, press, say, see, seeNo, type } from '../../support/app/gestures.js';
import { openApp, server } from '../../support/app/phone.jsx';
import { CANNED_ANSWERS } from '../../support/fakeAiClient.js';
import { daysAgo, mealOn, TODAY } from '../../support/records.js';

async function openFoodLog(records) {
  const phone = await openApp({ records });
  await press('Food Log');
  return phone;
}

async function openMeal(meal) {
  const phone = await openFoodLog([meal]);
  await press(meal.name);
  return phone;
}

test('meals are grouped by type, each group with its total', async () => {
  await openFoodLog([
    mealOn(TODAY, 'Porridge', 400),
    mealOn(TODAY, 'Latte', 160),
    mealOn(TODAY, 'Soup', 320, { mealType: 'lunch' }),
  ]);
  await see(/^560 kcal · /);
  await see(/^320 kcal · /);
  await see('1,370 kcal left');
});

test('calories alone can be logged by hand, offline, into an earlier day', async () => {
  const phone = await openFoodLog();
  phone.setOnline(false);
  await press('Previous day');
  await press('Add by hand');
  await type('Calories (kcal)', '650');
  await press('Save');
  await see(/^650 kcal · /);

  phone.setOnline(true);
  await eventually(
    () => phone.synced('meal'),
    [{ localDay: daysAgo(1), totalKcal: 650, estimated: false }],
  );
});

test('"2 servings" of 800 kcal is still 800 after a rename', async () => {
  const phone = await openMeal(mealOn(TODAY, 'Chili', 800, { item: { quantity: '2 servings' } }));
  await type('Meal name', 'Bean chili');
  await press('Save');
  await eventually(
    () => phone.synced('meal'),
    [{ name: 'Bean chili', totalKcal: 800, items: [{ kcal: 800 }] }],
  );
});

test('doubling an item doubles its quantity and its numbers', async () => {
  const phone = await openMeal(mealOn(TODAY, 'Porridge', 400));
  await press('Double this item');
  await press('Save');
  await eventually(
    () => phone.synced('meal'),
    [{ totalKcal: 800, items: [{ quantity: '2 bowl', proteinG: 50 }] }],
  );
});

test('the whole meal can be halved on the voice card', async () => {
  const phone = await openApp();
  await say(phone, 'two eggs and toast');
  await press('Half the whole meal');
  await press('Save');
  await eventually(() => phone.synced('meal'), [{ totalKcal: 110, editedByUser: true }]);
});

test('the total follows an added item', async () => {
  await openMeal(mealOn(TODAY, 'Porridge', 400));
  await press('Add item');
  await type('Calories (kcal)', '60');
  await see('460');
});

test('"Estimate may be off" follows the edits', async () => {
  await openMeal(mealOn(TODAY, 'Porridge', 400));
  await type('Calories (kcal)', '900');
  await see('Estimate may be off');
  await type('Calories (kcal)', '420');
  await seeNo('Estimate may be off');
});

test('a meal can be moved to another type, day and time', async () => {
  const phone = await openMeal(mealOn(TODAY, 'Porridge', 400));
  await press('Dinner', 'radio');
  await press('Previous day');
  await type('Time', '7.30 pm');
  await press('Save');
  await eventually(
    () => phone.synced('meal'),
    [{ mealType: 'dinner', localDay: daysAgo(1), eatenAt: `${daysAgo(1)}T19:30:00.000Z` }],
  );
});

test('a usual meal is logged again in one touch, for free', async () => {
  const phone = await openFoodLog([mealOn(daysAgo(1), 'Porridge', 400)]);
  await press('Log Porridge again');
  await eventually(
    () => phone.synced('meal'),
    [{ localDay: daysAgo(1) }, { localDay: TODAY, totalKcal: 400 }],
  );
  expect(await phone.balance()).toBe(10);
});

test('the usual meals are in the Voice Log sheet, offline too', async () => {
  const phone = await openApp({ records: [mealOn(daysAgo(1), 'Porridge', 400)] });
  phone.setOnline(false);
  await press('Log by voice');
  await press('Log Porridge again');
  expect(await screen.findByLabelText(/^400 of/)).toBeOnTheScreen();
});

test('a corrected item goes to the model when it is mentioned again', async () => {
  const corrected = (name, kcal) => mealOn(daysAgo(9), name, kcal, { item: { corrected: true } });
  const phone = await openApp({
    records: [corrected('Protein shake', 240), corrected('Lasagna', 700)],
  });
  await say(phone, 'my protein shake');
  await field('Meal name');
  expect(server.aiClient.calls[0].input.knownItems).toMatchObject([
    { name: 'Protein shake', kcal: 240 },
  ]);
});

test("yesterday's dinner lands on yesterday", async () => {
  const phone = await openApp();
  server.aiClient.answerWith('estimateMeal', {
    ...CANNED_ANSWERS.estimateMeal,
    mealType: 'dinner',
    daysAgo: 1,
  });
  await say(phone, "yesterday's dinner was eggs and toast");
  await press('Save');
  await eventually(() => phone.synced('meal'), [{ localDay: daysAgo(1), mealType: 'dinner' }]);
});

test('the card shows what the model assumed', async () => {
  const phone = await openApp();
  await say(phone, 'two eggs and toast');
  await see('Assumed: No butter on the toast.');
});
