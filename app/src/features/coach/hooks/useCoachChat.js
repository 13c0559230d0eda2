import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { usePaidCall } from '#src/features/credits/index.js';
import { useKeptQuery } from '#src/shared/hooks/index.js';
import { useAccount, useProfile, useToday } from '#src/shared/state/index.js';
import { showError, showMessage } from '#src/shared/utils/toasts.js';

const MESSAGES = 'coachMessages';

// New sets go first in a sync, so this is enough even while an import is uploading.
const LONGEST_WAIT_FOR_SYNC_MS = 3000;

async function sendUnsent(store) {
  if (store.getState().unsentCount === 0) return;
  const syncing = store
    .sync()
    .catch(() => showMessage('The coach may not see your latest changes, which have not synced.'));
  await Promise.race([
    syncing,
    new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_FOR_SYNC_MS)),
  ]);
}

const withoutRepeats = (messages) => [
  ...new Map(messages.map((message) => [message.id, message])).values(),
];

export function useCoachChat() {
  const { api, store } = useAccount();
  const { persona } = useProfile();
  const today = useToday();
  const queryClient = useQueryClient();
  const askTrainer = usePaidCall('coach', api.sendCoachMessage);
  const latest = useKeptQuery(MESSAGES, api.listCoachMessages);
  const [earlier, setEarlier] = useState(null);
  const [attempt, setAttempt] = useState(null);

  const messages = withoutRepeats([...(earlier?.messages ?? []), ...(latest.data?.messages ?? [])]);

  /** `speech` is `{ transcript }` or `{ audio }`. Resolves to whether it was answered. */
  async function send(speech) {
    setAttempt({ speech, error: null });
    await sendUnsent(store);
    const { answer, error } = await askTrainer(speech, { today, persona });
    if (answer) {
      await queryClient.cancelQueries({ queryKey: [MESSAGES] });
      queryClient.setQueryData([MESSAGES], (page = latest.data) => ({
        ...page,
        messages: [...(page?.messages ?? []), ...answer.messages],
      }));
    }
    setAttempt(error ? { speech, error } : null);
    return !error;
  }

  async function loadEarlier() {
    const page = await api.listCoachMessages({ before: messages[0].id });
    setEarlier({ ...page, messages: [...page.messages, ...messages] });
  }

  return {
    messages,
    hasEarlier: (earlier ?? latest.data)?.hasEarlier ?? false,
    attempt,
    isWaiting: attempt !== null && attempt.error === null,
    loadError: latest.data ? null : latest.error,
    reload: latest.refetch,
    send,
    loadEarlier: () => loadEarlier().catch(showError),
  };
}
