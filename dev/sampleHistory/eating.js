import { itemTotals } from '@platespeak/rules/meals';
import { estimateMeal } from '../server/scriptedAi/meals.js';

const MENUS = [
  [
    'breakfast',
    '07:40',
    [
      'three eggs, two slices of toast and a latte',
      '80 g oats, milk, a banana',
      'greek yogurt, 80 g granola, blueberries',
    ],
  ],
  [
    'lunch',
    '12:45',
    [
      'chicken breast, 300 g rice and broccoli',
      'a burrito and an apple',
      'tuna, 300 g pasta, salad with olive oil',
    ],
  ],
  [
    'snack',
    '16:00',
    ['a protein shake and a banana', 'almonds and an apple', 'cottage cheese and grapes'],
  ],
  [
    'dinner',
    '20:00',
    [
      'salmon, two potatoes and green beans',
      'steak, two sweet potatoes and salad',
      'chicken curry, 300 g rice',
    ],
  ],
].map(([mealType, time, transcripts]) => ({
  mealType,
  time,
  choices: transcripts.map((transcript) => ({ ...estimateMeal({ transcript }), transcript })),
}));

export function mealRecords({ localDay, at, random }) {
  return MENUS.map(({ mealType, time, choices }) => {
    const { name, transcript, items } = choices[Math.floor(random.share() * choices.length)];
    const eatenAt = at(time);
    const meal = { type: 'meal', id: random.id(), updatedAt: eatenAt, localDay, eatenAt, mealType };
    return {
      ...meal,
      name,
      transcript,
      items,
      totalKcal: itemTotals(items).kcal,
      estimated: true,
      editedByUser: false,
    };
  });
}
