import { roundTo } from '@platespeak/rules/numbers';
import { runsText } from '@platespeak/rules/setText';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, Text, View } from 'react-native';
import { useOpenWorkout } from '#src/features/workouts/index.js';
import {
  BackHeader,
  Card,
  EmptyState,
  Figure,
  ListRow,
  LongList,
  Screen,
  Section,
} from '#src/shared/components/index.js';
import { useProfile, useStoreStateWhileFocused, useToday } from '#src/shared/state/index.js';
import { colors, layout, space, text } from '#src/shared/theme/index.js';
import { dayText } from '#src/shared/utils/format.js';
import { ChartCard } from '../components/ChartCard.jsx';
import { Line } from '../components/charts.jsx';
import { bestsOf } from '../utils/liftBests.js';
import { liftTrend } from '../utils/liftTrend.js';

function Best({ label, value, day }) {
  const today = useToday();
  return (
    <Card accessible style={styles.best}>
      <Text style={text.label}>{label}</Text>
      <Figure size={20} value={value} color={colors.record} />
      <Text style={text.caption}>{dayText(day, today)}</Text>
    </Card>
  );
}

function Overview({ lift, weightUnit }) {
  const { title, unit, points } = liftTrend(lift, weightUnit);
  const [first, last] = [points[0], points.at(-1)].map((point) => roundTo(point?.value, 1));
  const takeaway =
    points.length > 1
      ? `From ${first} to ${last} ${unit} in ${points.length} sessions`
      : 'The trend appears after your next session.';

  return (
    <View style={styles.overview}>
      <View style={layout.columns}>
        {bestsOf(lift, weightUnit).map((best) => (
          <Best key={best.label} {...best} />
        ))}
      </View>
      <ChartCard
        title={title}
        takeaway={takeaway}
        change={points.length > 1 && { amount: roundTo(last - first, 1), unit: ` ${unit}` }}
        summary={`${takeaway}. The latest is ${last} ${unit}.`}
        chart={points.length > 0 && <Line points={points} color={colors.accent} />}
      />
      <Section title="Past sets" />
    </View>
  );
}

export function LiftScreen({ route }) {
  const today = useToday();
  const { weightUnit } = useProfile();
  const openWorkout = useOpenWorkout();
  const { logbook } = useStoreStateWhileFocused();
  const lift = logbook.lift(route.params.name);

  return (
    <Screen scrolls={false} header={<BackHeader title={route.params.name} />}>
      <LongList
        data={lift?.sessions.toReversed() ?? []}
        keyExtractor={(session) => session.workoutId}
        renderItem={({ item: { localDay, sets, workoutId } }) => (
          <ListRow
            icon={sets.some((set) => set.isPR) ? Trophy : null}
            iconColor={colors.record}
            title={`${dayText(localDay, today)}${sets.some((set) => set.isPR) ? ' · Record' : ''}`}
            detail={runsText(sets, weightUnit)}
            onPress={() => openWorkout(logbook.workout(workoutId))}
          />
        )}
        ListHeaderComponent={lift && <Overview lift={lift} weightUnit={weightUnit} />}
        ListEmptyComponent={
          <EmptyState
            icon={Dumbbell}
            title="No sets"
            message="The sets of this exercise appear here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.md, paddingBottom: space.sm },
  best: { flex: 1, gap: space.xs, padding: 12 },
});
