export const NEEDS_CONNECTION = 'Needs connection';

export const PERSONA_LABELS = {
  supportive: 'Supportive',
  tough: 'Tough love',
  science: 'Science-based',
  friendly: 'Friendly',
};

export const MEAL_TYPE_LABELS = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

/** `kind` names the goal and the colour; `field` is where a meal item holds the grams. */
export const MACROS = [
  { kind: 'protein', field: 'proteinG', label: 'Protein' },
  { kind: 'carbs', field: 'carbsG', label: 'Carbs' },
  { kind: 'fat', field: 'fatG', label: 'Fat' },
];

export const UNIT_LABELS = { kg: 'kg', lb: 'lb' };
