import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';
import { BalanceButton } from '#src/features/credits/index.js';
import { NutritionCard } from '#src/features/meals/index.js';
import { WorkoutRow } from '#src/features/workouts/index.js';
import {
  IconButton,
  ListRow,
  Pill,
  Screen,
  Section,
  TabHeader,
} from '#src/shared/components/index.js';
import { useStoreStateWhileFocused, useToday } from '#src/shared/state/index.js';
import { colors, layout, space } from '#src/shared/theme/index.js';
import { SyncNotices } from '../components/SyncNotices.jsx';

/** The shell hands in `mic`. */
export function DashboardScreen({ mic }) {
  const navigation = useNavigation();
  const today = useToday();
  const { logbook, hasFullHistory, unsentCount, rejected } = useStoreStateWhileFocused();
  const workouts = logbook.workoutsOn(today);
  const streak = logbook.streaks(today).current;

  const settings = (
    <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
  );
  const header = (
    <>
      <TabHeader title="Today" action={settings} />
      <View style={layout.row}>
        {hasFullHistory && (
          <Pill
            icon={Flame}
            label={`${streak}-day streak`}
            color={streak > 0 ? colors.accent : colors.secondary}
          />
        )}
        <BalanceButton />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={mic}>
      <SyncNotices unsentCount={unsentCount} rejected={rejected} />
      <NutritionCard logbook={logbook} day={today}>
        <ListRow
          icon={Utensils}
          title="Food Log"
          style={styles.foodLog}
          onPress={() => navigation.navigate('FoodLog')}
        />
      </NutritionCard>
      <Section title="Workouts">
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} />
        ))}
        {workouts.length === 0 && (
          <ListRow
            icon={Dumbbell}
            title="No workouts today"
            detail="Say a set, or start from a template"
            onPress={() => navigation.navigate('Workouts')}
          />
        )}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  foodLog: {
    minHeight: 48,
    margin: -space.md,
    marginTop: 0,
    borderWidth: 0,
    borderTopWidth: 1,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
});
