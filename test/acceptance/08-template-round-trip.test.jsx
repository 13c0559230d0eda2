import {
  eventually,
  press,
  quickEnter,
  see,
  startEmptyWorkout,
  type,
} from '../support/app/gestures.js';
import { openApp } from '../support/app/phone.jsx';

test('a finished workout saved as a template starts again with the same exercises', async () => {
  const phone = await openApp();
  await startEmptyWorkout();
  await quickEnter('squat 2x5 at 100 and bench 2x8 at 60');
  await press('Finish');

  await press('Save as template');
  await type('Name', 'Full body');
  await press('Save template');
  await press('Start Full body');

  await see('Squat');
  await see('Bench Press');
  await eventually(
    () => phone.synced('workout'),
    [{ status: 'finished' }, { status: 'active', source: 'template', name: 'Full body' }],
  );
});
