import { addDays } from '@platespeak/rules/days';
import { daysUpTo } from '@platespeak/rules/progress';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Card, MonthCalendar } from '#src/shared/components/index.js';
import { useToday } from '#src/shared/state/index.js';
import { colors, layout, radius, space, text } from '#src/shared/theme/index.js';
import { DayEntries } from './DayEntries.jsx';

function dotsOf(month, logbook) {
  const days = daysUpTo(addDays(`${month}-01`, 30), 31);
  const dotsOn = (day) =>
    [logbook.workoutsOn(day).length > 0 && 'workout', logbook.mealsOn(day).length > 0 && 'meals']
      .filter(Boolean)
      .map((key) => ({ key, style: styles[key] }));
  return Object.fromEntries(days.map((day) => [day, dotsOn(day)]));
}

export function HistoryCalendar({ logbook }) {
  const today = useToday();
  const [day, setDay] = useState(today);
  const [month, setMonth] = useState(today.slice(0, 7));

  return (
    <>
      <Card style={styles.card}>
        <MonthCalendar
          day={day}
          dotsByDay={dotsOf(month, logbook)}
          onChange={setDay}
          onMonthChange={setMonth}
        />
        <View aria-hidden style={[layout.row, styles.legend]}>
          <View style={styles.workout} />
          <Text style={text.caption}>Workout</Text>
          <View style={styles.meals} />
          <Text style={text.caption}>Meals</Text>
        </View>
      </Card>
      <DayEntries logbook={logbook} day={day} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: 0, paddingBottom: 12 },
  legend: { justifyContent: 'center' },
  // The two differ in shape as well as in colour.
  workout: { width: 12, height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  meals: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.calories },
});
