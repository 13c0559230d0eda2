import { dailyTargets } from '@platespeak/rules/goals';
import { mealTotals } from '@platespeak/rules/meals';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Bar, Card, Figure, Ring } from '#src/shared/components/index.js';
import { MACROS } from '#src/shared/copy/labels.js';
import { colors, space, text } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';

function leftText(eaten, target, unit) {
  const left = Math.round(target - eaten);
  return `${wholeText(Math.abs(left))} ${unit} ${left < 0 ? 'over' : 'left'}`;
}

/** A day's calories and macros against the targets. */
export function NutritionCard({ logbook, day, children }) {
  const isNarrow = useWindowDimensions().width < 360;
  const totals = mealTotals(logbook.mealsOn(day));
  const targets = dailyTargets(logbook.goals());
  const kcalLeft = leftText(totals.kcal, targets.calories, 'kcal');

  return (
    <Card>
      <View style={styles.columns}>
        <View
          accessible
          aria-label={`${wholeText(totals.kcal)} of ${wholeText(targets.calories)} kcal, ${kcalLeft}`}
          style={styles.calories}
        >
          <Ring
            share={totals.kcal / targets.calories}
            color={colors.calories}
            size={isNarrow ? 108 : 132}
            thickness={10}
          >
            <Figure size={isNarrow ? 24 : 30} value={wholeText(totals.kcal)} />
            <Text maxFontSizeMultiplier={1.1} style={text.caption}>
              of {wholeText(targets.calories)} kcal
            </Text>
          </Ring>
          <Text style={text.detail}>{kcalLeft}</Text>
        </View>
        <View style={styles.macros}>
          {MACROS.map(({ kind, field, label }) => (
            <View key={kind} accessible style={styles.macro}>
              <View style={styles.macroTitle}>
                <Text style={[text.detail, styles.macroName, { color: colors[kind] }]}>
                  {label}
                </Text>
                <Figure size={15} value={wholeText(totals[field])} unit="g" />
              </View>
              <Bar share={totals[field] / targets[kind]} color={colors[kind]} />
              <Text style={text.caption}>{leftText(totals[field], targets[kind], 'g')}</Text>
            </View>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  calories: { alignItems: 'center', gap: space.sm },
  macros: { flex: 1, gap: space.sm },
  macro: { gap: 3 },
  macroTitle: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  macroName: { fontWeight: '700' },
});
