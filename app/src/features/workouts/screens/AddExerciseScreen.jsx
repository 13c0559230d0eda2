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

  /** It comes with as many planned sets as last time. */
  async function add(name) {
    const lastTime = logbook
      .lift(name)
      ?.sessions.at(-1)
      .sets.filter((set) => !set.warmup);
    const line = { ...blankLine(logbook.profile().weightUnit), name, sets: lastTime?.length || 1 };
    const context = () => ({
      workout: logbook.workout(route.params.workoutId),
      logbook,
      moment: moment(),
    });
    if (await save(() => recordsForPlan({ exercises: [line] }, context()))) navigation.goBack();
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
