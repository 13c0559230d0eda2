import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setText } from '@platespeak/rules/setText';
import { readVoiceCommand } from '@platespeak/rules/voiceCommand';

const lastSet = { exercise: 'Bench Press', reps: 8, weight: 175, unit: 'lb' };

test('a command survives punctuation and politeness', () => {
  assert.deepEqual(readVoiceCommand("Okay, what's next?"), { kind: 'whatsNext' });
});

test('a command inside a longer sentence is chatter', () => {
  assert.equal(readVoiceCommand('are you done'), null);
});

for (const [words, seconds] of [
  ['thirty more seconds', 30],
  ['another minute', 60],
  ['add 45 seconds', 45],
]) {
  test(`"${words}" adds ${seconds} seconds of rest`, () => {
    assert.deepEqual(readVoiceCommand(words), { kind: 'moreRest', seconds });
  });
}

for (const [words, corrected] of [
  ['no, 185', '185 lb × 8'],
  ['no, seven', '175 lb × 7'],
  ['make that 80 kilos for 6', '80 kg × 6'],
]) {
  test(`"${words}" corrects 175 × 8 to ${corrected}`, () => {
    assert.equal(setText(readVoiceCommand(words, { lastSet }).change), corrected);
  });
}

test('"no" with no number corrects nothing', () => {
  assert.equal(readVoiceCommand('no thanks, go ahead', { lastSet }), null);
});
