import { Notice } from '#src/shared/components/index.js';
import { useSave } from '#src/shared/hooks/index.js';
import { useServices } from '#src/shared/state/index.js';
import { showMessage } from '#src/shared/utils/toasts.js';
import { sendToHealthAgain } from '../services/sendToHealth.js';

export function HealthSyncFailure({ workout }) {
  const { health } = useServices();
  const { save } = useSave();
  if (workout.healthSyncState !== 'failed') return null;

  async function tryAgain() {
    const state = await sendToHealthAgain({ health, save }, workout);
    showMessage(
      state === 'synced' ? `Saved to ${health.name}` : `${health.name} did not take the workout`,
    );
  }

  return (
    <Notice
      tone="warning"
      title="Health sync failed"
      message={`This workout is safe here, but is not in ${health.name}.`}
      action={{ label: 'Try again', onPress: tryAgain }}
    />
  );
}
