import { exerciseKey } from '@platespeak/rules/exercises';
import { setText } from '@platespeak/rules/setText';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  BackHeader,
  ListRow,
  LongList,
  Screen,
  SearchField,
} from '#src/shared/components/index.js';
import { useMoment, useSave } from '#src/shared/hooks/index.js';
import { useLogbook } from '#src/shared/state/index.js';
import { colors, space } from '#src/shared/theme/index.js';
import { exerciseChoices } from '#src/shared/utils/exerciseChoices.js';
import { blankLine } from '../utils/plans.js';
import { recordsForPlan } from '../utils/setRecords.js';

export function AddExerciseScreen({ navigation, route }) {
  const logbook = useLogbook();
  const { save } = useSave();
  const moment = useMoment();
  const [query, setQuery] = useState('');

  const found = exerciseChoices(logbook, query);
  const isNewName =
    query.trim() !== '' && !found.some((name) => exerciseKey(name) === exerciseKey(query));
  const names = isNewName ? [...found, query.trim()] : found;

  /** In a workout under way, it comes with as many planned sets as last time. */
  function recordsFor(name) {
    const workout = logbook.workout(route.params.workoutId);
    const lastTime = logbook.lift(name)?.sessions.at(-1).sets ?? [];
    const sets = lastTime.filter((set) => !set.warmup).length || 1;
    const plan = { exercises: [{ ...blankLine(logbook.profile().weightUnit), name, sets }] };
    const [exercise, ...planned] = recordsForPlan(plan, { workout, logbook, moment: moment() });
    return workout.status === 'active' ? [exercise, ...planned] : [exercise];
  }

  async function add(name) {
    if (await save(() => recordsFor(name))) navigation.goBack();
  }

  function detailOf(name) {
    const lift = logbook.lift(name);
    if (lift) return `Last time ${setText(lift.lastSet, logbook.profile().weightUnit)}`;
    return found.includes(name) ? null : 'Add as your own exercise';
  }

  const header = (
    <>
      <BackHeader title="Add exercise" />
      <SearchField label="Search exercises" value={query} onChangeText={setQuery} />
    </>
  );

  return (
    <Screen scrolls={false} gutter={space.md} header={header}>
      <LongList
        gutter={space.md}
        data={names}
        keyExtractor={(name) => name}
        renderItem={({ item: name }) => (
          <ListRow
            title={name}
            detail={detailOf(name)}
            trailing={<Plus color={colors.accent} size={20} />}
            onPress={() => add(name)}
          />
        )}
      />
    </Screen>
  );
}
