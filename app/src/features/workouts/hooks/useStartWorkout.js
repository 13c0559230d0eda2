import { useMoment, useSave } from '#src/shared/hooks/index.js';
import { useAccount } from '#src/shared/state/index.js';
import { askToChoose } from '#src/shared/utils/dialogs.js';
import { newWorkout, recordsForFinish, recordsForPlan } from '../utils/setRecords.js';
import { useRest } from './useRest.js';

const NO_PLAN = { exercises: [] };

function askAboutActive(active) {
  return askToChoose({
    title: 'A workout is under way',
    message: `Finish ${active.name} first, or add these exercises to it?`,
    choices: [
      { text: 'Finish it first', value: 'finish' },
      { text: 'Add to it', value: 'add' },
    ],
  });
}

/** Gives `start(source, plan)`, which resolves to whether a workout is now ready to open. */
export function useStartWorkout() {
  const { store } = useAccount();
  const { save } = useSave();
  const moment = useMoment();
  const rest = useRest();

  return async function start(source, plan = NO_PLAN) {
    const [underWay] = store.getState().logbook.activeWorkouts();
    const choice = underWay ? await askAboutActive(underWay) : 'finish';
    if (!choice) return false;

    const saved = await save((logbook) => {
      const [active] = logbook.activeWorkouts();
      const context = { logbook, profile: logbook.profile(), moment: moment() };
      if (active && choice === 'add') return recordsForPlan(plan, { ...context, workout: active });
      const workout = newWorkout(context.moment, { name: plan.name, source, templateId: plan.id });
      return [
        ...(active ? recordsForFinish(active, context) : []),
        workout,
        ...recordsForPlan(plan, { ...context, workout }),
      ];
    });
    if (saved && choice === 'finish') rest.stop();
    return saved !== null;
  };
}
