import { openTab, press, see, type } from '../support/app/gestures.js';
import { openApp } from '../support/app/phone.jsx';

test('a scanned board gives an editable exercise list and costs two credits', async () => {
  const phone = await openApp({ balance: 10 });
  await openTab('Workouts');
  await press(/^Scan a board/);

  await press('Use the camera');
  await press('Scan this');
  await press(/^Pull-Up/);
  await type('Reps', '12');

  await see('4 sets of 12 reps');
  await see('5 sets of 5 reps · @ 80%');
  expect(await phone.balance()).toBe(8);
});
