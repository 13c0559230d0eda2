// For support: npm run grant -w server -- name@example.com 50
import { randomUUID } from 'node:crypto';
import { count, fields } from '@platespeak/rules/fields';
import { z } from 'zod';
import { addCredits } from './src/features/credits/addCredits.js';
import { openPostgresStore } from './src/postgres/store.js';
import { databaseUrlFrom } from './src/settings.js';

const USAGE = 'Usage: npm run grant -w server -- ADDRESS CREDITS';
const argumentsSchema = z.tuple([fields.email, count('Credits', 1, 100_000)]);

async function grant([address, amount]) {
  const { data, error } = argumentsSchema.safeParse([address, Number(amount)]);
  if (error) throw new Error(`${error.issues[0].message}. ${USAGE}`);
  const [email, credits] = data;

  const store = await openPostgresStore(databaseUrlFrom(process.env));
  try {
    const user = await store.users.findByEmail(email);
    if (!user) throw new Error('No account has that address.');
    const entry = { userId: user.id, credits, reason: 'grant', refId: randomUUID() };
    const { balance } = await addCredits({ store, clock: { now: Date.now } }, entry);
    console.log(`Granted ${credits}. The balance is now ${balance}.`);
  } finally {
    await store.close();
  }
}

await grant(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
