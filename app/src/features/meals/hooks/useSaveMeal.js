import { useMoment, useSave } from '#src/shared/hooks/index.js';
import { useServices } from '#src/shared/state/index.js';
import { showUndo } from '#src/shared/utils/toasts.js';
import { mealOfDraft, placeOn } from '../utils/mealDrafts.js';

/** Both verbs resolve to the saved meal, or to null. */
export function useSaveMeal() {
  const { haptics } = useServices();
  const { save } = useSave();
  const moment = useMoment();

  async function saveDraft(draft, original) {
    const saved = await save(() => [mealOfDraft(draft, original, moment())]);
    if (saved) haptics.saved();
    return saved?.[0] ?? null;
  }

  async function repeat({ id, eatenAt, ...meal }, day) {
    const draft = { ...meal, ...placeOn(day, meal.mealType, moment()) };
    const saved = await saveDraft(draft, draft);
    if (saved) {
      showUndo(`Logged ${saved.name}`, () => save([{ ...saved, deletedAt: moment().timestamp }]));
    }
    return saved;
  }

  return { saveDraft, repeat };
}
