import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { CANNED_ANSWERS } from '../support/fakeAiClient.js';
import { profileWith } from '../support/records.js';
import { serverForTests, spoken, sync } from './serverForTests.js';

const server = await serverForTests();

let account;
beforeEach(async () => {
  account = await server.signIn();
});

const AUDIO = { base64: 'c291bmQ=', mimeType: 'audio/mp4' };

const post = async (job, body) => (await account.call(`POST /v1/ai/${job}`, body)).body;
const answerWith = (job, changes) =>
  server.aiClient.answerWith(job, { ...CANNED_ANSWERS[job], ...changes });
const withOneItem = (item) => ({ items: [{ ...CANNED_ANSWERS.estimateMeal.items[0], ...item }] });

async function assertNotUnderstood(answer) {
  assert.deepEqual(
    [answer.message, await server.balanceOf(account.user.id)],
    ["Couldn't understand, try again or type it", 10],
  );
}

test("when the reader is sure, its numbers stand over the model's", async () => {
  const { reply } = await post('workout', spoken('bench 185 pounds for 8'));
  assert.equal(
    reply,
    'Bench Press, 8 reps at 185 pounds. Keep your chest up. Rest 2 minutes. Strong work.',
  );
});

test("a missing unit and the persona are the profile's", async () => {
  await sync(account, [profileWith({ weightUnit: 'lb', persona: 'tough' })]);
  const { sets } = await post('workout', spoken('bench 185 for 8'));
  assert.deepEqual([sets[0].unit, server.aiClient.calls[0].input.persona], ['lb', 'tough']);
});

test("the user's exercises are hints for the transcription", async () => {
  await post('workout', spoken(undefined, { audio: AUDIO, ownExercises: ['Zercher Squat'] }));
  assert.deepEqual(server.aiClient.calls[0].input.hints, ['Zercher Squat']);
});

test('a recording is transcribed first', async () => {
  assert.equal((await post('workout', spoken(undefined, { audio: AUDIO }))).sets.length, 3);
});

for (const silence of ['', 'you', 'Thank you for watching!']) {
  test(`a recording transcribed as "${silence}" is refunded`, async () => {
    server.aiClient.answerWith('transcribe', silence);
    await assertNotUnderstood(await post('meal', spoken(undefined, { audio: AUDIO })));
  });
}

test('sets that the model read outside the limits are refunded', async () => {
  answerWith('readWorkout', { sets: [{ ...CANNED_ANSWERS.readWorkout.sets[0], reps: 250 }] });
  await assertNotUnderstood(await post('workout', spoken('250 squats')));
});

test('an item of 9,000 kcal is refunded', async () => {
  answerWith('estimateMeal', withOneItem({ kcal: 9000 }));
  await assertNotUnderstood(await post('meal', spoken('two eggs')));
});

test('a meal whose macros do not explain its calories is flagged, not refused', async () => {
  answerWith('estimateMeal', withOneItem({ kcal: 150, proteinG: 2, carbsG: 13, fatG: 0 }));
  assert.equal((await post('meal', spoken('a beer'))).meal.mayBeOff, true);
});

test('the meal type that was said outranks the time of day', async () => {
  assert.equal(
    (await post('meal', spoken('eggs for breakfast', { localTime: '19:00' }))).meal.mealType,
    'breakfast',
  );
});

test('with none said, the meal type follows the time of day', async () => {
  answerWith('estimateMeal', { mealType: null });
  assert.equal(
    (await post('meal', spoken('eggs', { localTime: '19:00' }))).meal.mealType,
    'dinner',
  );
});

test("a board's shorthand joins our exercise list", async () => {
  answerWith('readBoard', {
    exercises: ['DU', 'TTB'].map((name) => ({ name, sets: 1, unit: 'kg' })),
  });
  const { exercises } = await post('board', {
    requestId: randomUUID(),
    photo: { base64: 'cGhvdG8=', mimeType: 'image/jpeg' },
  });
  assert.deepEqual(
    exercises.map(({ name }) => name),
    ['Double-Under', 'Toes-to-Bar'],
  );
});

test('words with no number in them never become a set', async () => {
  await assertNotUnderstood(await post('workout', spoken('what a lovely day')));
});

test('advice with sets or weights of its own is not read aloud', async () => {
  answerWith('readWorkout', {
    advice: { formTip: 'Nice 3 sets at 90 kg.', restSeconds: 61, motivation: 'Go on.' },
  });
  assert.equal(
    (await post('workout', spoken('10 dips'))).reply,
    'Dip, 10 reps. Rest 1 minute. Go on.',
  );
});

test('a meal stays on today unless the words name another day', async () => {
  answerWith('estimateMeal', { daysAgo: 2 });
  assert.equal((await post('meal', spoken('a banana'))).meal.daysAgo, 0);
});

for (const [words, figures] of [
  ['a bar, 210 calories, 20 grams of protein', [210, 20]],
  ['two bars, 210 calories each', [140, 12]],
  ['30 grams of protein powder', [140, 12]],
]) {
  test(`over a model's 140 kcal and 12 g, "${words}" gives ${figures.join(' and ')}`, async () => {
    answerWith('estimateMeal', withOneItem());
    const [{ kcal, proteinG }] = (await post('meal', spoken(words))).meal.items;
    assert.deepEqual([kcal, proteinG], figures);
  });
}
