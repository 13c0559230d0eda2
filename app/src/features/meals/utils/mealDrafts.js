// A draft is a meal as its form holds it, with a typed `time` in place of `eatenAt`.
import { addDays, localTimeOf, timestampAt } from '@platespeak/rules/days';
import { fields, problemWith } from '@platespeak/rules/fields';
import { itemTotals, mealTypeAt } from '@platespeak/rules/meals';
import { MACROS, MEAL_TYPE_LABELS } from '#src/shared/copy/labels.js';
import { readTypedTime } from './typedTime.js';

const USUAL_TIMES = { breakfast: '08:00', lunch: '12:30', dinner: '19:00', snack: '16:00' };

export const BLANK_ITEM = {
  name: '',
  quantity: '',
  grams: null,
  kcal: null,
  proteinG: null,
  carbsG: null,
  fatG: null,
};

/** Today's meal is eaten now. An earlier day's is put at the usual time for its type. */
export function placeOn(localDay, mealType, moment) {
  const time = localDay === moment.localDay ? moment.localTime : USUAL_TIMES[mealType];
  return { localDay, mealType, time };
}

export function blankDraft(day, moment) {
  const place = placeOn(day, mealTypeAt(moment.localTime), moment);
  return { ...place, name: '', items: [BLANK_ITEM], estimated: false };
}

/** `day` is the day in view. Words such as "yesterday" outrank it. */
export function draftOfEstimate({ meal, transcript }, day, moment) {
  const { name, items, assumptions, mealType, daysAgo } = meal;
  const localDay = daysAgo > 0 || !day ? addDays(moment.localDay, -daysAgo) : day;
  return {
    ...placeOn(localDay, mealType, moment),
    name,
    items,
    assumptions,
    transcript,
    estimated: true,
  };
}

export function draftOfMeal(meal, { timeZone }) {
  return { ...meal, time: localTimeOf(meal.eatenAt, timeZone) };
}

export const isEdited = (draft, original) => JSON.stringify(draft) !== JSON.stringify(original);

/** Whatever was left blank, other than the calories, is filled in. */
export function filledItem(item, mealName) {
  const macros = MACROS.map(({ field }) => [field, item[field] ?? 0]);
  return { ...item, ...Object.fromEntries(macros), name: item.name.trim() || mealName };
}

function eatenAtOf(draft, original, moment) {
  const isUnmoved = draft.time === original.time && draft.localDay === original.localDay;
  if (isUnmoved && draft.eatenAt) return draft.eatenAt;
  if (draft.time === moment.localTime && draft.localDay === moment.localDay) {
    return moment.timestamp;
  }
  const time = readTypedTime(draft.time);
  if (!time) throw new Error(problemWith(fields.time, time));
  return timestampAt(draft.localDay, time, moment.timeZone);
}

export function mealOfDraft(draft, original, moment) {
  const name = draft.name.trim() || draft.items[0].name.trim() || MEAL_TYPE_LABELS[draft.mealType];
  const items = draft.items.map((item) => filledItem(item, name));
  const wasBlank = !original.id && !original.estimated;
  return {
    ...draft,
    type: 'meal',
    id: draft.id ?? moment.newId(),
    name,
    items,
    eatenAt: eatenAtOf(draft, original, moment),
    totalKcal: itemTotals(items).kcal,
    editedByUser: Boolean(draft.editedByUser) || (!wasBlank && isEdited(draft, original)),
  };
}
