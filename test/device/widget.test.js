import { addDays, localDayOf, timestampAt } from '@platespeak/rules/days';
import { createLogbook } from '@platespeak/rules/logbook';
import { LOG_LINK, widgetSnapshot } from '@platespeak/rules/widget';
import { clock } from '../../app/src/device/clock.js';
import { drawWidgetAt, widget, widgetWordsAt } from '../support/app/nativeWidgets.js';
import { mealOn, workoutOn } from '../support/records.js';

const timeZone = clock.timeZone();
const today = localDayOf(Date.now(), timeZone);
const justAfterMidnight = (days) =>
  Date.parse(timestampAt(addDays(today, days), '00:01', timeZone));

beforeEach(() => {
  const logbook = createLogbook([
    ...workoutOn(today, 'squat 100 for 5'),
    mealOn(today, 'Porridge', 400),
  ]);
  return widget.show(widgetSnapshot(logbook, today));
});

test("it shows the streak and today's calories", async () => {
  expect(await widgetWordsAt(Date.now())).toEqual(['1', 'day streak', '400 kcal today', 'Log']);
});

test('after midnight with the app closed, the calories are 0 and the streak stands', async () => {
  expect(await widgetWordsAt(justAfterMidnight(1))).toEqual([
    '1',
    'day streak',
    '0 kcal today',
    'Log',
  ]);
});

test('the streak lapses a day later', async () => {
  expect((await widgetWordsAt(justAfterMidnight(2)))[0]).toBe('0');
});

test('cleared, it shows nothing of the account', async () => {
  await widget.show(null);
  expect(await widgetWordsAt(Date.now())).toEqual(['–', 'day streak', 'Sign in', 'Log']);
});

test('it links to the Voice Log sheet', async () => {
  expect(JSON.stringify(await drawWidgetAt(Date.now()))).toContain(LOG_LINK);
});
