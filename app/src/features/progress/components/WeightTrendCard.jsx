import { roundTo } from '@platespeak/rules/numbers';
import { recentWeightChange, weightTrend } from '@platespeak/rules/progress';
import { plural, weightText } from '@platespeak/rules/setText';
import { convertWeight } from '@platespeak/rules/weights';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '#src/shared/components/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { ChartCard } from './ChartCard.jsx';
import { Line } from './charts.jsx';

export function WeightTrendCard({ logbook, today, unit }) {
  const navigation = useNavigation();
  const weighIns = logbook.weighIns();
  const add = (
    <Button
      compact
      variant="secondary"
      icon={Plus}
      label="Weigh in"
      style={styles.button}
      onPress={() => navigation.navigate('WeighIn')}
    />
  );
  if (weighIns.length === 0) {
    return (
      <ChartCard title="Body weight" takeaway="Your weigh-ins and their trend appear here.">
        {add}
      </ChartCard>
    );
  }

  const points = weightTrend(weighIns, unit);
  const goal = logbook.goals().find(({ kind, active }) => active && kind === 'bodyWeight');
  const moved = recentWeightChange(weighIns, { today, unit });
  const [first, latest] = [weighIns[0], weighIns.at(-1)].map((each) =>
    weightText(each.value, each.unit, unit),
  );

  return (
    <ChartCard
      title="Body weight"
      takeaway={goal ? `${latest} · goal ${weightText(goal.target, goal.unit, unit)}` : latest}
      change={moved && { amount: roundTo(moved.change, 1), unit: ` ${unit} in ${moved.days} d` }}
      summary={`${plural(points.length, 'weigh-in')}, from ${first} to ${latest}.`}
      chart={
        <Line
          points={points}
          color={colors.text}
          goal={goal && convertWeight(goal.target, goal.unit, unit)}
        />
      }
    >
      <View style={layout.columns}>
        {add}
        <Button
          compact
          variant="quiet"
          label="See all"
          aria-label="See all weigh-ins"
          style={styles.button}
          onPress={() => navigation.navigate('WeighIns')}
        />
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
