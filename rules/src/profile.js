export const FITNESS_LEVELS = ['beginner', 'intermediate', 'advanced'];
export const GOAL_TYPES = ['strength', 'loseWeight', 'gainWeight', 'keepWeight'];
export const EQUIPMENT = ['none', 'dumbbells', 'barbell', 'machines', 'fullGym'];
export const PERSONAS = ['supportive', 'tough', 'science', 'friendly'];

/** An account has one profile, so every phone gives it the same id. */
export const PROFILE_ID = 'profile';

/** What a skipped onboarding step leaves. */
export const DEFAULT_PROFILE = {
  type: 'profile',
  id: PROFILE_ID,
  fitnessLevel: 'beginner',
  goalTypes: ['strength'],
  equipment: ['fullGym'],
  weightUnit: 'kg',
  persona: 'supportive',
  spokenReplies: 'full',
  healthSyncEnabled: false,
  onboardedAt: null,
};
