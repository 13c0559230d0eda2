import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  IconButton,
  Loading,
  LongList,
  Screen,
  TabHeader,
} from '#src/shared/components/index.js';
import { useStoreStateWhileFocused } from '#src/shared/state/index.js';
import { space } from '#src/shared/theme/index.js';
import { DayEntries } from '../components/DayEntries.jsx';
import { HistoryCalendar } from '../components/HistoryCalendar.jsx';

export function HistoryScreen() {
  const state = useStoreStateWhileFocused();
  const [showsList, setShowsList] = useState(false);
  const { logbook, hasFullHistory } = state;

  const toggle = (
    <IconButton
      icon={showsList ? CalendarDays : List}
      label={showsList ? 'Show calendar' : 'Show list'}
      onPress={() => setShowsList(!showsList)}
    />
  );

  return (
    <Screen scrolls={!showsList} header={<TabHeader title="History" action={toggle} />}>
      {showsList ? (
        <LongList
          data={logbook.loggedDays()}
          extraData={state}
          keyExtractor={(day) => day}
          renderItem={({ item: day }) => (
            <View style={styles.day}>
              <DayEntries logbook={logbook} day={day} />
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={CalendarDays}
              title="Nothing logged yet"
              message="Every workout and meal that you log appears here."
            />
          }
        />
      ) : (
        <HistoryCalendar logbook={logbook} />
      )}
      {!hasFullHistory && <Loading message="Loading earlier weeks…" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: space.md },
});
