import { localDayOf, toTimestamp } from '@platespeak/rules/days';
import { daysUpTo } from '@platespeak/rules/progress';
import { clock } from '../../app/src/device/clock.js';
import { eventually } from '../support/app/gestures.js';
import { widget, widgetWordsAt } from '../support/app/nativeWidgets.js';
import { openApp } from '../support/app/phone.jsx';
import { workoutOn } from '../support/records.js';

test('after workouts on the last 3 days, the widget shows a streak of 3', async () => {
  const timeZone = clock.timeZone();
  const lastThreeDays = daysUpTo(localDayOf(Date.now(), timeZone), 3);
  const records = lastThreeDays.map((day) => workoutOn(day, 'squat 100 for 5'));

  await openApp({ records, timeZone, now: toTimestamp(Date.now()), services: { widget } });

  await eventually(() => widgetWordsAt(Date.now()), ['3', 'day streak', '0 kcal today', 'Log']);
});
