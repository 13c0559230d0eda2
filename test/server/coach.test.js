import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { singleGoal } from '@platespeak/rules/goals';
import { weighInOn } from '@platespeak/rules/progress';
import { sampleHistory } from '../../dev/sampleHistory/index.js';
import { daysAgo, mealOn, NOW, profileWith, record, TODAY, workoutOn } from '../support/records.js';
import { serverForTests, spoken, sync } from './serverForTests.js';

const server = await serverForTests();

let account;
beforeEach(async () => {
  account = await server.signIn();
  await server.setBalance(account.user.id, 100);
});

const ask = (question = 'How am I doing?') =>
  account.call('POST /v1/ai/coach', spoken(question, { today: TODAY }));

async function inputAfter(changes) {
  await sync(account, changes.flat());
  await ask();
  return server.aiClient.calls.at(-1).input;
}

const heaviestAfter = async (changes) => (await inputAfter(changes)).facts.records[0].heaviestSet;

test('the model is given the profile, goals, days and records, with the sums done', async () => {
  const input = await inputAfter([
    profileWith({ persona: 'science', equipment: ['barbell'] }),
    record(singleGoal('calories', 2400)),
    record({ ...singleGoal('liftWeight', 140, 'kg'), exerciseName: 'Squat' }),
    record(weighInOn(daysAgo(14), 82, 'kg')),
    record(weighInOn(TODAY, 81, 'kg')),
    workoutOn(daysAgo(400), 'squat 130 for 3'),
    workoutOn(daysAgo(1), 'squat 3x5 at 100'),
    mealOn(daysAgo(1), 'Feast', 2000),
    mealOn(daysAgo(14), 'Too long ago', 3000),
  ]);

  const food = '2000 kcal, 125 g protein, 250 g carbs, 56 g fat';
  assert.deepEqual(input, {
    persona: 'science',
    message: 'How am I doing?',
    conversation: [],
    facts: {
      today: TODAY,
      profile: {
        fitnessLevel: 'beginner',
        goalTypes: ['strength'],
        equipment: ['barbell'],
        unit: 'kg',
      },
      dailyTargets: { calories: 2400, protein: 126, carbs: 279, fat: 70 },
      weightGoals: [{ of: 'Squat', target: '140 kg', now: '130 kg' }],
      bodyWeight: { latest: `81 kg on ${TODAY}`, trend: '-1 kg in 14 days' },
      dailyAverage: food,
      lastWeek: { workouts: 0, volume: '0 kg' },
      thisWeekSoFar: { workouts: 1, volume: '1500 kg' },
      days: [{ day: daysAgo(1), training: ['Squat: 100 kg × 5 (3 sets)'], food }],
      records: [
        {
          exercise: 'Squat',
          bestSet: `130 kg × 3 on ${daysAgo(400)}`,
          heaviestSet: '130 kg × 3',
          estimated1RM: '143 kg',
        },
      ],
    },
  });
});

test('a later message is given the same facts as the first, which read all of history', async () => {
  await server.store.records.putIfNewer(
    account.user.id,
    sampleHistory({ today: TODAY, days: 120 }),
  );
  const first = await inputAfter([]);
  assert.deepEqual((await inputAfter([])).facts, first.facts);
});

test('a busy fortnight fits a small context', async () => {
  await server.store.records.putIfNewer(account.user.id, sampleHistory({ today: TODAY, days: 60 }));
  assert.ok(JSON.stringify((await inputAfter([])).facts).length < 8000);
});

test('a record follows an edit to an old set', async () => {
  const old = workoutOn(daysAgo(300), 'squat 100 for 3');
  await inputAfter([old, workoutOn(daysAgo(200), 'squat 120 for 3')]);
  assert.equal(await heaviestAfter([{ ...old.at(-1), weight: 150, updatedAt: NOW }]), '150 kg × 3');
});

test('a deleted record falls back to the best before it', async () => {
  const mistake = workoutOn(daysAgo(200), 'squat 500 for 3');
  await inputAfter([workoutOn(daysAgo(300), 'squat 100 for 3'), mistake]);
  assert.equal(
    await heaviestAfter([{ ...mistake.at(-1), deletedAt: NOW, updatedAt: NOW }]),
    '100 kg × 3',
  );
});

test('the model is given the last 20 messages', async () => {
  for (let number = 1; number <= 11; number += 1) await ask(`Question ${number}`);
  const { conversation } = await inputAfter([]);
  assert.deepEqual(
    [conversation.length, conversation[0]],
    [20, { role: 'user', text: 'Question 2' }],
  );
});

test('a long conversation is listed in pages', async () => {
  for (let number = 1; number <= 26; number += 1) await ask(`Question ${number}`);
  const { body: latest } = await account.call('GET /v1/coach/messages');
  const { body: earlier } = await account.call(
    `GET /v1/coach/messages?before=${latest.messages[0].id}`,
  );
  assert.deepEqual(
    [latest.hasEarlier, earlier.hasEarlier, earlier.messages[0].text],
    [true, false, 'Question 1'],
  );
});

const BAD_PROPOSALS = {
  'a crash diet': { kind: 'targets', targets: { calories: 900, protein: 100, fat: 20 } },
  'macros above the calories': {
    kind: 'targets',
    targets: { calories: 1600, protein: 300, fat: 100 },
  },
  '500 reps': {
    kind: 'workout',
    name: 'Legs',
    exercises: [{ name: 'Squat', sets: 1, reps: 500, unit: 'kg' }],
  },
};

for (const [name, proposal] of Object.entries(BAD_PROPOSALS)) {
  test(`a reply that proposes ${name} is refunded and not kept`, async () => {
    server.aiClient.answerWith('replyAsTrainer', { understood: true, text: 'Do this.', proposal });
    await ask();
    const { body } = await account.call('GET /v1/coach/messages');
    assert.deepEqual([body.messages, await server.balanceOf(account.user.id)], [[], 100]);
  });
}
