import { useMoment, useSave } from '#src/shared/hooks/index.js';
import { recordsForFinish } from '../utils/setRecords.js';
import { useRest } from './useRest.js';

/** Gives `finish(workout)`, which resolves to whether it was saved. */
export function useFinishWorkout() {
  const { save } = useSave();
  const moment = useMoment();
  const rest = useRest();

  return async function finish({ id }) {
    const saved = await save((logbook) =>
      recordsForFinish(logbook.workout(id), { profile: logbook.profile(), moment: moment() }),
    );
    if (saved) rest.stop();
    return saved !== null;
  };
}
