export const SIGNUP_GIFT = 10;

/** Keyed by the reason that the ledger records. */
export const CREDIT_COSTS = { coach: 1, voiceWorkout: 1, voiceMeal: 1, photoScan: 2 };

export const CREDIT_PACKS = [
  { id: 'credits-50', credits: 50 },
  { id: 'credits-150', credits: 150 },
  { id: 'credits-500', credits: 500 },
];
