import { DAILY_GOAL_KINDS, GOAL_KINDS } from '@platespeak/rules/goals';
import { roundTo } from '@platespeak/rules/numbers';
import { goalProgress } from '@platespeak/rules/progress';
import { weightText } from '@platespeak/rules/setText';
import { StyleSheet, Text, View } from 'react-native';
import { Bar, Card, Figure } from '#src/shared/components/index.js';
import { colors, layout, space, text } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';

const TITLES = {
  calories: 'Calories',
  protein: 'Protein',
  carbs: 'Carbs',
  fat: 'Fat',
  bodyWeight: 'Body weight',
};

function GoalRow({ goal, logbook, today, unit }) {
  const { current, target, share } = goalProgress(goal, logbook, { today, unit });
  const isDaily = DAILY_GOAL_KINDS.includes(goal.kind);
  const amount = (value) =>
    isDaily
      ? `${wholeText(value)} ${goal.kind === 'calories' ? 'kcal' : 'g'}`
      : weightText(roundTo(value, 1), unit);
  const now =
    current === null
      ? 'Nothing logged yet'
      : `${isDaily ? '7-day average' : 'Now'} ${amount(current)}`;

  return (
    <View accessible style={styles.goal}>
      <View style={layout.row}>
        <Text style={[text.strong, layout.fill]}>{goal.exerciseName ?? TITLES[goal.kind]}</Text>
        <Figure size={15} value={`${Math.floor(share * 100)}%`} />
      </View>
      <Bar share={share} color={colors[goal.kind]} />
      <Text style={text.caption}>{`${now} · goal ${amount(target)}`}</Text>
    </View>
  );
}

export function GoalProgressCard({ logbook, ...view }) {
  const goals = GOAL_KINDS.flatMap((kind) =>
    logbook.goals().filter((goal) => goal.active && goal.kind === kind),
  );
  return (
    <Card>
      {goals.map((goal) => (
        <GoalRow key={goal.id} goal={goal} logbook={logbook} {...view} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  goal: { gap: space.xs },
});
