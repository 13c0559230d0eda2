import { DEFAULT_PROFILE } from '@platespeak/rules/profile';

/** The phone may send a newer unit or persona than has synced. What it leaves out is read here. */
export async function preferencesOf({ store }, userId, { unit, persona }) {
  const [profile = DEFAULT_PROFILE] = await store.records.find(userId, [DEFAULT_PROFILE]);
  return { unit: unit ?? profile.weightUnit, persona: persona ?? profile.persona };
}
