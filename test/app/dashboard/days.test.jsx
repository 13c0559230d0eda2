import { weighInOn } from '@platespeak/rules/progress';
import { screen } from '@testing-library/react-native';
import { control, eventually, openTab, press, say, see } from '../../support/app/gestures.js';
import { openApp, server } from '../../support/app/phone.jsx';
import { daysAgo, mealOn, record, TODAY } from '../../support/records.js';

const LATE_IN_NEW_YORK = { now: '2026-08-27T03:30:00Z', timeZone: 'America/New_York' };

async function logLateMeal() {
  const phone = await openApp(LATE_IN_NEW_YORK);
  await say(phone, 'two eggs and toast');
  await press('Save');
  return phone;
}

describe('a meal in New York at 03:30 UTC on 27 August is on 26 August', () => {
  test('on the Dashboard', async () => {
    await logLateMeal();
    expect(await screen.findByLabelText(/^220 of/)).toBeOnTheScreen();
  });

  test('in History', async () => {
    await logLateMeal();
    await openTab('History');
    expect(await control('Wednesday 26 August, meals')).toBeOnTheScreen();
  });

  test('on the widget', async () => {
    const phone = await logLateMeal();
    await eventually(phone.seen.get, { widget: { day: '2026-08-26', kcal: 220 } });
  });

  test('for the coach', async () => {
    await logLateMeal();
    await openTab('AI Coach');
    await press('Am I eating enough protein?');
    await eventually(() => server.aiClient.calls.at(-1).input.facts, {
      today: '2026-08-26',
      days: [{ day: '2026-08-26' }],
    });
  });
});

test('a Dashboard left open past midnight shows the new day', async () => {
  const phone = await openApp({ records: [mealOn(TODAY, 'Porridge', 400)] });
  await screen.findByLabelText(/^400 of/);
  phone.services.clock.setTo(`${daysAgo(-1)}T00:00:01Z`);
  expect(await screen.findByLabelText(/^0 of/)).toBeOnTheScreen();
});

test.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
  'a weigh-in of 26 August is on 26 August in %s',
  async (timeZone) => {
    await openApp({
      now: '2026-09-10T12:00:00Z',
      timeZone,
      records: [record(weighInOn('2026-08-26', 80, 'kg'))],
    });
    await openTab('Progress');
    await press('See all weigh-ins');
    await see('Wed 26 Aug');
  },
);
