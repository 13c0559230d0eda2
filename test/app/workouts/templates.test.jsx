import {
  answerDialog,
  eventually,
  openTab,
  press,
  see,
  swipeAway,
  type,
} from '../../support/app/gestures.js';
import { openApp } from '../../support/app/phone.jsx';
import { daysAgo, templateOf, TODAY, workoutOn } from '../../support/records.js';

const legs = () =>
  templateOf('Legs', [
    ['Squat', 2, 5, 100],
    ['Leg Press', 1, 10, 180],
  ]);

async function openTemplates(records = [legs()]) {
  const phone = await openApp({ records });
  await openTab('Workouts');
  return phone;
}

test('a template shows its exercise count', async () => {
  await openTemplates();
  await see('2 exercises · 3 sets');
});

test('each planned set takes one touch, and the last keeps its numbers', async () => {
  const phone = await openTemplates();
  await press('Start Legs');
  await press('Done: 100 kg × 5');
  await press('Done: 100 kg × 5');
  await press('Done: 180 kg × 10');
  const completedAt = expect.any(String);
  await eventually(
    () => phone.synced('setEntry'),
    [{ completedAt }, { completedAt }, { completedAt, weight: 180, reps: 10 }],
  );
});

test('finishing drops the unticked sets', async () => {
  const phone = await openTemplates();
  await press('Start Legs');
  await press('Done: 100 kg × 5');
  await press('Finish');
  expect(await answerDialog('Finish workout')).toContain('2 unticked sets');
  await eventually(() => phone.synced('setEntry'), [{ weight: 100 }]);
});

test('a template starts from what was lifted the last time it was used', async () => {
  const template = legs();
  await openTemplates([
    template,
    workoutOn(daysAgo(7), 'squat 2x5 at 105', { templateId: template.id }),
  ]);
  await press('Start Legs');
  await see('Done: 105 kg × 5');
});

test("a light day's template keeps its own weight after a heavy day", async () => {
  await openTemplates([legs(), workoutOn(daysAgo(2), 'squat 140 for 2')]);
  await press('Start Legs');
  await see('Done: 100 kg × 5');
});

test.each([
  ['Add to it', [{ status: 'active', name: 'Push day' }]],
  [
    'Finish it first',
    [
      { status: 'finished', name: 'Push day' },
      { status: 'active', name: 'Legs' },
    ],
  ],
])('starting a template during a workout offers "%s"', async (choice, workouts) => {
  const phone = await openTemplates([
    legs(),
    workoutOn(TODAY, 'bench 80 for 5', { status: 'active', endedAt: null }),
  ]);
  await press('Start Legs');
  await answerDialog(choice);
  await see('Leg Press');
  await eventually(() => phone.synced('workout'), workouts);
});

test('a template can be renamed and its contents edited', async () => {
  const phone = await openTemplates();
  await press(/^Legs/);
  await type('Name', 'Leg day');
  await press(/^Squat/);
  await press('Increase Sets');
  await press('Save template');
  await eventually(
    () => phone.synced('template'),
    [{ name: 'Leg day', exercises: [{ sets: 3 }, { sets: 1 }] }],
  );
});

test('a name of 41 characters is refused', async () => {
  await openTemplates();
  await press(/^Legs/);
  await type('Name', 'x'.repeat(41));
  await press('Save template');
  await see('Name can have up to 40 characters');
  await see('Edit template');
});

test('a deleted template comes back with undo', async () => {
  await openTemplates();
  await swipeAway(/^Legs/);
  await see('No templates yet');
  await press('Undo');
  await see('Legs');
});
