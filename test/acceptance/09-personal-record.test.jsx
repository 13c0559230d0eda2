import { openTab, press, quickEnter, see, startEmptyWorkout } from '../support/app/gestures.js';
import { openApp } from '../support/app/phone.jsx';
import { daysAgo, workoutOn } from '../support/records.js';

test('85 × 5 after 80 × 5 is a record, with an estimated 1RM of 99.2 in Progress', async () => {
  await openApp({ records: workoutOn(daysAgo(3), 'bench 80 for 5') });
  await startEmptyWorkout();

  await quickEnter('bench 85 for 5');

  await see('Record');
  await press('Back');
  await openTab('Progress');
  await see(/Est\. 1RM 99\.2 kg/);
});
