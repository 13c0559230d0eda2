// Starts `npm run dev` on free ports and drives it in Chromium, for the browser test and screenshots.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { chromium } from 'playwright-core';

// The first bundle is slow until Metro's cache is warm.
const START_MS = 600_000;

export async function freePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs a command in a process group of its own. `printed(pattern)` waits for its latest match. */
export function launch(command, args, env) {
  const child = spawn(command, args, { env, detached: true });
  const exited = once(child, 'close');
  const hasEnded = () => child.exitCode !== null || child.signalCode !== null;
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  return {
    pid: child.pid,
    exited,
    output: () => output,

    async printed(pattern) {
      for (let waited = 0; !pattern.test(output); waited += 50) {
        if (hasEnded() || waited > START_MS) {
          throw new Error(`${pattern} was never printed:\n${output}`);
        }
        await delay(50);
      }
      return [...output.matchAll(new RegExp(pattern, 'g'))].at(-1);
    },

    async stop(signal = 'SIGTERM') {
      if (!hasEnded()) process.kill(-child.pid, signal);
      await exited;
    },
  };
}

function driverOf(page, dev) {
  const phone = page.frameLocator('iframe');
  const button = (name) => phone.getByRole('button', { name, exact: true });

  return {
    page,
    phone,
    press: (name) => button(name).last().click(),

    async signIn(email) {
      await phone.getByLabel('E-mail address').fill(email, { timeout: START_MS });
      await button('Send me a code').click();
      await phone.getByLabel('Code', { exact: true }).waitFor();
      const [, code] = await dev.printed(new RegExp(`code for ${email}: (\\d{6})`));
      await phone.getByLabel('Code', { exact: true }).fill(code);
    },

    async say(words) {
      await page.getByLabel('What the microphone hears').fill(words);
      await button('Log by voice').hover();
      await page.mouse.down();
      await phone.getByText(words, { exact: true }).waitFor();
      await page.mouse.up();
    },
  };
}

export async function startPreview({ databaseUrl = '' } = {}) {
  const ports = {
    PORT: await freePort(),
    PHONE_PORT: await freePort(),
    PREVIEW_PORT: await freePort(),
  };
  const executablePath =
    process.env.CHROMIUM_PATH || execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath, args: ['--disable-gpu'] });
  const settings = { DATABASE_URL: databaseUrl, AI_BASE_URL: '', HOST: '127.0.0.1', ...ports };
  const dev = launch('npm', ['run', 'dev'], { ...process.env, ...settings });

  return {
    async open({ width = 390, height = 800 } = {}) {
      await dev.printed(/Dev server: /);
      await dev.printed(/\[browser\] Waiting on/);
      const page = await browser.newPage({
        viewport: { width: 1000, height: 900 },
        deviceScaleFactor: 2,
      });
      await page.goto(`http://localhost:${ports.PREVIEW_PORT}/?width=${width}&height=${height}`, {
        timeout: START_MS,
      });
      return driverOf(page, dev);
    },

    close: () => Promise.all([browser.close(), dev.stop()]),
  };
}
