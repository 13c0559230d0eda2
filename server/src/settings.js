// Reads the environment. A missing or wrong setting throws one sentence that names it.
import { createPrivateKey, createPublicKey } from 'node:crypto';
import { aiSettingsFrom } from './adapters/aiClient/settings.js';

function required(env, name, meaning, pattern = /./) {
  if (!pattern.test(env[name] ?? '')) throw new Error(`Set ${name} to ${meaning}.`);
  return env[name];
}

function keyFrom(env, name, createKey) {
  const meaning = 'a P-256 key in PEM form';
  try {
    const key = createKey(env[name].replaceAll('\\n', '\n'));
    if (key.asymmetricKeyDetails.namedCurve === 'prime256v1') return key;
  } catch (cause) {
    throw new Error(`Set ${name} to ${meaning}.`, { cause });
  }
  throw new Error(`Set ${name} to ${meaning}.`);
}

function wholeNumber(env, name, usual) {
  return env[name] ? Number(required(env, name, 'a whole number', /^\d{1,5}$/)) : usual;
}

function appleFrom(env) {
  if (!env.APPLE_BUNDLE_ID) return null;
  return {
    audience: env.APPLE_BUNDLE_ID,
    teamId: required(env, 'APPLE_TEAM_ID', 'your Apple team id'),
    keyId: required(env, 'APPLE_KEY_ID', 'the id of your Sign in with Apple key'),
    privateKey: keyFrom(env, 'APPLE_PRIVATE_KEY', createPrivateKey),
  };
}

export function databaseUrlFrom(env) {
  const meaning = "PostgreSQL's address, such as postgres://user:password@host:5432/platespeak";
  return required(env, 'DATABASE_URL', meaning, /^postgres(ql)?:\/\//);
}

export function settingsFrom(env) {
  return {
    databaseUrl: databaseUrlFrom(env),
    smtp: {
      url: required(
        env,
        'SMTP_URL',
        'a mail server, such as smtps://user:password@host',
        /^smtps?:\/\/./,
      ),
      from: required(env, 'MAIL_FROM', 'the address that sign-in codes come from', /@/),
    },
    ai: aiSettingsFrom(env),
    platforms: { apple: appleFrom(env), google: { audience: env.GOOGLE_WEB_CLIENT_ID } },
    receiptKey: env.RECEIPT_PUBLIC_KEY ? keyFrom(env, 'RECEIPT_PUBLIC_KEY', createPublicKey) : null,
    trustProxy: env.TRUSTED_PROXIES || false,
    address: { host: env.HOST || '127.0.0.1', port: wholeNumber(env, 'PORT', 3000) },
  };
}
