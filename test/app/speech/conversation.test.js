import { createConversation } from '../../../app/src/features/speech/services/conversation.js';
import { createFakeMicrophone } from '../../../dev/standIns/fakeMicrophone.js';

jest.useFakeTimers();

function setUp() {
  const microphone = createFakeMicrophone(() => 'onDevice');
  const speaker = {
    say: jest.fn(() => new Promise((resolve) => setTimeout(resolve, 3000))),
    stop: jest.fn(),
  };
  const conversation = createConversation({ microphone, speaker });
  const listen = (options) => conversation.listen({ onWords: jest.fn(), ...options });
  return { conversation, listen, speaker, open: microphone.open.get };
}

const after = jest.advanceTimersByTimeAsync;

test('the microphone opens only when the trainer has finished', async () => {
  const { conversation, listen, open } = setUp();
  conversation.say('Squat, 5 reps at 100 kilos.');
  listen({ isHandsFree: true });
  await after(2999);
  expect(open()).toBeNull();
  await after(1);
  expect(open()).not.toBeNull();
});

test('idle hands-free listening closes before the trainer speaks', async () => {
  const { conversation, listen, speaker, open } = setUp();
  listen({ isHandsFree: true });
  await after(100);
  conversation.say('Rest is over.');
  await after(100);
  expect([open(), speaker.say.mock.calls.length]).toEqual([null, 1]);
});

test('someone who is speaking is heard out first', async () => {
  const { conversation, listen, open } = setUp();
  const { heard } = listen({ isHandsFree: true });
  await after(100);
  open().hear('squat 100 for 5');
  conversation.say('Rest is over.');
  await after(1200);
  expect(await heard).toMatchObject({ ending: 'finished', transcripts: ['squat 100 for 5'] });
});

test('a held mic closes after 60 seconds', async () => {
  const { listen, open } = setUp();
  listen();
  await after(59_999);
  expect(open()).not.toBeNull();
  await after(1);
  expect(open()).toBeNull();
});
