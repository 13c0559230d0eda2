import { eventually, press, say, see } from '../support/app/gestures.js';
import { openApp } from '../support/app/phone.jsx';

test('a spoken workout saves three sets, gets a reply and costs one credit', async () => {
  const phone = await openApp({ balance: 10 });

  await say(phone, 'squat 3 sets of 5 at 100 kilos');
  await press('Save');

  await see(/Squat, 3 sets of 5 at 100 kilos\. Keep your chest up\./);
  await see('9 credits');
  await eventually(
    () => phone.synced('setEntry'),
    Array(3).fill({ reps: 5, weight: 100, unit: 'kg' }),
  );
});
