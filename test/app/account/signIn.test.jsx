import { DEFAULT_PROFILE } from '@platespeak/rules/profile';
import { Button } from '../../../app/src/shared/components/index.js';
import {
  eventually,
  field,
  press,
  see,
  seeNo,
  signInAs,
  type,
} from '../../support/app/gestures.js';
import { createPhone, server, signedInPhone } from '../../support/app/phone.jsx';
import { nextId } from '../../support/records.js';

async function startOnboarding() {
  const phone = createPhone();
  phone.launch();
  await signInAs(`${nextId()}@example.com`);
  await see('Step 1 of 5');
  return phone;
}

async function skipToLastStep() {
  for (let step = 1; step < 5; step += 1) await press('Skip');
}

test('an address that is not one is named as the problem', async () => {
  createPhone().launch();
  await type('E-mail address', 'sam.example.com');
  await press('Send me a code');
  await see('Enter an address like name@example.com');
});

test('a wrong code says so', async () => {
  createPhone().launch();
  await type('E-mail address', 'sam@example.com');
  await press('Send me a code');
  await field('Code');
  await type('Code', server.lastCodeFor('sam@example.com') === '000000' ? '111111' : '000000');
  await see(/That code is wrong/);
});

test('platform sign-in is offered when the server has it, and signs in', async () => {
  const { token, user } = await server.signIn();
  const platformSignIn = {
    provider: 'apple',
    isAvailable: async () => true,
    signIn: async () => ({ provider: 'apple', idToken: 'proof' }),
    Button: ({ onPress }) => <Button label="Continue with Apple" onPress={onPress} />,
  };
  const phone = createPhone({ services: { platformSignIn } });
  Object.assign(phone.services.backend, {
    listProviders: async () => ({ providers: ['apple'] }),
    signInWithPlatform: async () => ({ token, user }),
  });
  phone.launch();
  await press('Continue with Apple');
  await see('Step 1 of 5');
});

test('the answers become the profile', async () => {
  const phone = await startOnboarding();
  await press(/^Advanced/, 'radio');
  await press('Continue');
  await press('Lose weight', 'checkbox');
  await press('Continue');
  await press('None', 'checkbox');
  await press('Continue');
  await press('lb', 'radio');
  await press('Continue');
  await press(/^Tough love/, 'radio');
  await press('Agree and start');
  await eventually(
    () => phone.synced('profile'),
    [
      {
        fitnessLevel: 'advanced',
        goalTypes: ['strength', 'loseWeight'],
        equipment: ['none'],
        weightUnit: 'lb',
        persona: 'tough',
      },
    ],
  );
});

test('the calorie goal follows the body weight', async () => {
  await startOnboarding();
  for (let step = 1; step < 4; step += 1) await press('Skip');
  await type('Body weight (kg)', '100');
  await press('Continue');
  await press('Agree and start');
  await see('3,200 kcal left');
});

test('skipping every step gives the defaults', async () => {
  const phone = await startOnboarding();
  await skipToLastStep();
  await press('Agree and start');
  await eventually(
    () => phone.synced('profile'),
    [{ ...DEFAULT_PROFILE, onboardedAt: expect.any(String) }],
  );
});

test('the last step names the AI provider, and cannot be skipped', async () => {
  await startOnboarding();
  await skipToLastStep();
  await see(/is sent to an AI provider/);
  await seeNo('Skip');
});

test('a persona can be heard', async () => {
  const phone = await startOnboarding();
  await skipToLastStep();
  await press('Hear Tough love');
  await eventually(phone.spoken, 'Two more were in there. Rest, then prove it.');
});

test('a second phone gets the profile and overwrites nothing', async () => {
  const first = await signedInPhone({ profile: { persona: 'science' } });
  const before = await first.synced('profile');
  createPhone().launch();
  await signInAs(first.session.user.email);
  await see('No workouts today');
  expect(await first.synced('profile')).toEqual(before);
});

test('onboarding waits until the server has said that the account is new', async () => {
  const phone = await signedInPhone();
  phone.send = () => Promise.reject(new Error('No signal'));
  phone.launch();
  await see('Needs connection');
  await seeNo('Step 1 of 5');
});
