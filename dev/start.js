// Runs the dev server, the phone entry and the browser preview, until one of them ends.
import { existsSync } from 'node:fs';
import { concurrently } from 'concurrently';

if (existsSync('.env')) process.loadEnvFile('.env');

const port = process.env.PORT || '3000';
const phonePort = process.env.PHONE_PORT || '8081';
const previewPort = process.env.PREVIEW_PORT || '8082';

// Expo's account and version checks are of no use here, and would need the internet.
const env = {
  PORT: port,
  EXPO_PUBLIC_DEV_SERVER_PORT: port,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

console.log(`Browser preview: http://localhost:${previewPort}
Phone: open the development build, and point it at port ${phonePort} of this computer (docs/phone.md)
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'node dev/server/main.js', env },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${phonePort}`,
      cwd: 'dev/phone',
      env,
    },
    {
      name: 'browser',
      command: `expo start --localhost --port ${previewPort}`,
      cwd: 'dev/browser',
      env,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// Each command has already printed why it ended.
await result.catch(() => (process.exitCode = 1));
