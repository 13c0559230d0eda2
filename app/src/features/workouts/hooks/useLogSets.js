import { readBack } from '@platespeak/rules/trainerReply';
import { useConversation } from '#src/features/speech/index.js';
import { useMoment, useSave } from '#src/shared/hooks/index.js';
import { useAccount, useServices } from '#src/shared/state/index.js';
import { askToConfirm } from '#src/shared/utils/dialogs.js';
import { showTrainerReply } from '#src/shared/utils/toasts.js';
import { doubtAbout } from '../utils/liftContext.js';
import { recordsForSets } from '../utils/setRecords.js';
import { useRest } from './useRest.js';

/**
 * Each verb resolves to `{ sets, undo }`, or to null. The sets are as saved, with `isPR`.
 * A record is announced here, unless the caller reads every set back anyway.
 */
export function useLogSets({ isReadBack = false } = {}) {
  const conversation = useConversation();
  const { store } = useAccount();
  const { haptics } = useServices();
  const { save } = useSave();
  const moment = useMoment();
  const rest = useRest();
  const { logbook } = store.getState();

  function celebrate(records) {
    haptics.personalRecord();
    if (isReadBack) return;
    showTrainerReply(readBack(records));
    if (logbook.profile().spokenReplies !== 'off') conversation.say(readBack(records));
  }

  function takeBack(saved, earlierVersions) {
    const savedIds = saved.map(({ id }) => id);
    const holdsMore = (record) =>
      logbook.childrenOf(record).some(({ id, deletedAt }) => !deletedAt && !savedIds.includes(id));
    const deleted = (record) =>
      record.type === 'workout' || holdsMore(record)
        ? []
        : { ...record, deletedAt: moment().timestamp };
    return save(() => saved.flatMap((record, index) => earlierVersions[index] ?? deleted(record)));
  }

  async function saveSets(makeRecords) {
    let earlierVersions;
    const saved = await save(() => {
      const records = makeRecords();
      earlierVersions = records.map(({ type, id }) => logbook.get(type, id));
      return records;
    });
    if (!saved) return null;
    const sets = saved.filter(({ type }) => type === 'setEntry').map(({ id }) => logbook.set(id));
    const records = sets.filter((set) => set.isPR);
    if (records.length > 0) celebrate(records);
    else haptics.saved();
    return { sets, undo: () => takeBack(saved, earlierVersions) };
  }

  async function complete(makeRecords) {
    const logged = await saveSets(makeRecords);
    if (logged) rest.startAfter(logged.sets.at(-1));
    return logged;
  }

  const log = (sets, source) =>
    complete(() =>
      recordsForSets(sets, { workout: logbook.activeWorkouts()[0], source, moment: moment() }),
    );

  async function logOnceSure(sets, source) {
    const message = doubtAbout(sets, logbook);
    const isSure =
      !message ||
      (await askToConfirm({ title: 'Check the weight', message, confirmLabel: 'Save it' }));
    return isSure ? log(sets, source) : null;
  }

  return {
    log,
    logOnceSure,
    tick: (set) => complete(() => [{ ...set, completedAt: moment().timestamp }]),
    correct: (sets) => saveSets(() => sets),
  };
}
