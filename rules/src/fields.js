// Each input's rule and its message, declared once for forms, the phone's storage and the server.
import { z } from 'zod';
import { WEIGHT_UNITS } from './weights.js';

// PostgreSQL cannot store NUL, or half of a surrogate pair (half an emoji).
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(label, { min = 0, max }) {
  const tooLong = `${label} can have up to ${max} characters`;
  return z
    .string(`${label} must be text`)
    .trim()
    .min(min, `${label} cannot be empty`)
    .max(max, { error: tooLong, abort: true })
    .refine((value) => !UNSTORABLE.test(value), `${label} has a character that cannot be saved`);
}

/** Cuts text to a field's limit without splitting an emoji, and drops what cannot be stored. */
export function fitText(value, max) {
  return value.trim().slice(0, max).replace(new RegExp(UNSTORABLE, 'gu'), '').trim();
}

export function amount(label, min, max) {
  const message = `${label} must be from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

export function count(label, min, max) {
  return amount(label, min, max).int(`${label} must be a whole number`);
}

export function optional(schema) {
  return schema.nullable().default(null);
}

/** The length is checked first, so that a huge list is refused without reading its items. */
export function listOf(item, { min = 0, max, tooFew, tooMany }) {
  return z
    .array(z.unknown())
    .min(min, tooFew)
    .max(max, { error: tooMany, abort: true })
    .pipe(z.array(item));
}

export const NAME_LIMIT = 80;
export const TEMPLATE_NAME_LIMIT = 40;
export const NOTE_LIMIT = 500;
export const TRANSCRIPT_LIMIT = 2000;

export const fields = {
  // A random UUID, except where two phones must arrive at the same id.
  id: z.string().regex(/^[\w.:-]{1,100}$/, 'Not a valid id'),
  timestamp: z.iso.datetime({ precision: 3, error: 'Not a valid time' }),
  day: z.iso.date('Not a valid day').regex(/^(19|2\d)/, 'Not a valid day'),
  time: z.iso.time({ precision: -1, error: 'Enter a time like 18:30' }),
  name: text('Name', { min: 1, max: NAME_LIMIT }),
  templateName: text('Name', { min: 1, max: TEMPLATE_NAME_LIMIT }),
  note: text('Note', { max: NOTE_LIMIT }),
  transcript: text('The text', { max: TRANSCRIPT_LIMIT }),
  email: z
    .string('Enter your e-mail address')
    .trim()
    .toLowerCase()
    .max(254, { error: 'That address is too long', abort: true })
    .pipe(z.email('Enter an address like name@example.com')),
  signInCode: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'The code has six digits'),

  setCount: count('Sets', 1, 50),
  reps: count('Reps', 1, 100),
  weight: amount('Weight', 0, 1000),
  unit: z.enum(WEIGHT_UNITS),
  seconds: count('Seconds', 1, 86_400),
  meters: amount('Meters', 0.1, 1_000_000),
  rpe: amount('RPE', 1, 10),
  bodyWeight: amount('Body weight', 20, 1000),

  quantity: text('Quantity', { max: NAME_LIMIT }),
  kcal: amount('Calories', 0, 3000),
  macroGrams: amount('Grams', 0, 1000),
  portionGrams: amount('Portion', 0, 20_000),
};

export const goalTargets = {
  calories: amount('Calories', 800, 10_000),
  protein: amount('Protein', 0, 1000),
  carbs: amount('Carbs', 0, 2000),
  fat: amount('Fat', 0, 1000),
  bodyWeight: fields.bodyWeight,
  liftWeight: amount('Weight', 1, 1000),
};

/** The first thing wrong with a value, in the user's words, or null. */
export function problemWith(schema, value) {
  return schema.safeParse(value).error?.issues[0].message ?? null;
}
