import { addDays, weekOf } from '@platespeak/rules/days';
import { daysUpTo } from '@platespeak/rules/progress';
import { plural } from '@platespeak/rules/setText';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Text, View } from 'react-native';
import { Card, Section } from '#src/shared/components/index.js';
import { useToday } from '#src/shared/state/index.js';
import { colors, text } from '#src/shared/theme/index.js';
import { formatDay } from '#src/shared/utils/format.js';

/** This week's days, with those trained filled in. */
export function WeekCard({ logbook }) {
  const today = useToday();
  const days = daysUpTo(addDays(weekOf(today), 6), 7);
  const trained = days.filter((day) => logbook.workoutsOn(day).length > 0);
  const spoken = trained.map((day) => formatDay(day, 'EEEE')).join(', ') || 'no day yet';

  return (
    <Section title="This week" detail={plural(days.flatMap(logbook.workoutsOn).length, 'workout')}>
      <Card accessible aria-label={`Trained on ${spoken}`} style={styles.week}>
        {days.map((day) => (
          <View key={day} style={styles.day}>
            <View style={[styles.mark, trained.includes(day) && styles.trained]}>
              {trained.includes(day) && <Check color={colors.onAccent} size={18} />}
            </View>
            <Text style={[text.label, day === today && styles.today]}>
              {formatDay(day, 'EEEEE')}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: 6 },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  mark: {
    alignSelf: 'stretch',
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.selected,
  },
  trained: { backgroundColor: colors.accent },
  today: { color: colors.text },
});
