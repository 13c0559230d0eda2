import { useMutation, useQuery } from '@tanstack/react-query';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Notice, Toggle } from '#src/shared/components/index.js';
import { useSave } from '#src/shared/hooks/index.js';
import { useProfile, useServices } from '#src/shared/state/index.js';
import { cards } from '#src/shared/theme/index.js';
import { showError } from '#src/shared/utils/toasts.js';

const HINTS = {
  denied: (name) =>
    `Access was denied. Allow Platespeak to write workouts in ${name}, then turn this on again.`,
  unavailable: (name) => `${name} is not on this phone, or needs an update.`,
};

export function HealthSyncSetting() {
  const { health } = useServices();
  const { save } = useSave();
  const { healthSyncEnabled } = useProfile();
  const current = useQuery({
    queryKey: ['healthAccess'],
    queryFn: health.access,
    networkMode: 'always',
  });
  const request = useMutation({
    mutationFn: health.requestAccess,
    onSuccess: (access) =>
      Promise.all([current.refetch(), access === 'granted' && setEnabled(true)]),
    onError: showError,
  });

  function setEnabled(isEnabled) {
    return save((logbook) => [{ ...logbook.profile(), healthSyncEnabled: isEnabled }]);
  }

  const hint = (healthSyncEnabled || request.isSuccess) && HINTS[current.data]?.(health.name);
  return (
    <>
      <Toggle
        icon={HeartPulse}
        label="Health sync"
        detail={`Save finished workouts to ${health.name}`}
        value={healthSyncEnabled && !hint}
        style={cards.row}
        onChange={(isOn) => (isOn ? request.mutate() : setEnabled(false))}
      />
      {hint && <Notice tone="warning" message={hint} />}
    </>
  );
}
