import { plural } from '@platespeak/rules/setText';
import { completedSetsOf, volumeOf } from '@platespeak/rules/workouts';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { ListRow } from '#src/shared/components/index.js';
import { useProfile } from '#src/shared/state/index.js';
import { colors } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';
import { useOpenWorkout } from '../hooks/useOpenWorkout.js';

export function WorkoutRow({ workout }) {
  const openWorkout = useOpenWorkout();
  const { weightUnit } = useProfile();
  const sets = completedSetsOf(workout);
  const volume = volumeOf(workout, weightUnit);
  const records = sets.filter((set) => set.isPR).length;
  const isActive = workout.status === 'active';
  const facts = [
    plural(sets.length, 'set'),
    volume > 0 && `${wholeText(volume)} ${weightUnit}`,
    records > 0 && plural(records, 'record'),
    isActive && 'Under way',
    workout.healthSyncState === 'failed' && 'Health sync failed',
  ];

  return (
    <ListRow
      icon={Dumbbell}
      iconColor={colors.accent}
      title={workout.name}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => openWorkout(workout)}
    />
  );
}
