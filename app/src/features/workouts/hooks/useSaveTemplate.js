import { useMoment, useSave } from '#src/shared/hooks/index.js';
import { showMessage } from '#src/shared/utils/toasts.js';

/** Saves a plan as a new template, or a template's changes. */
export function useSaveTemplate() {
  const { save } = useSave();
  const moment = useMoment();

  return async function saveTemplate(plan) {
    const { newId, timestamp } = moment();
    const saved = await save([{ id: newId(), createdAt: timestamp, ...plan, type: 'template' }]);
    if (saved) showMessage('Template saved');
    return saved;
  };
}
