import { searchExercises } from '@platespeak/rules/exercises';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import {
  BackHeader,
  EmptyState,
  LongList,
  Screen,
  SearchField,
} from '#src/shared/components/index.js';
import { useStoreStateWhileFocused, useToday } from '#src/shared/state/index.js';
import { LiftRow } from '../components/LiftRow.jsx';

export function RecordsScreen() {
  const today = useToday();
  const { logbook } = useStoreStateWhileFocused();
  const [query, setQuery] = useState('');
  const names = searchExercises(
    logbook.lifts().map((lift) => lift.name),
    query,
  );

  const header = (
    <>
      <BackHeader title="Personal records" />
      <SearchField label="Search your exercises" value={query} onChangeText={setQuery} />
    </>
  );

  return (
    <Screen scrolls={false} header={header}>
      <LongList
        data={names.map(logbook.lift)}
        keyExtractor={(lift) => lift.key}
        renderItem={({ item }) => (
          <LiftRow lift={item} today={today} unit={logbook.profile().weightUnit} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title="No match"
            message="You have logged no exercise by that name."
          />
        }
      />
    </Screen>
  );
}
