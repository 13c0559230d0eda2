import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useToday } from '../state/today.jsx';
import { colors, text, tint, TOUCH_SIZE } from '../theme/index.js';
import { formatDay } from '../utils/format.js';
import { Touchable } from './Touchable.jsx';

const THEME = {
  calendarBackground: 'transparent',
  monthTextColor: colors.text,
  textMonthFontSize: 17,
  textMonthFontWeight: '700',
  textSectionTitleColor: colors.quiet,
  textDayHeaderFontSize: 12,
  weekVerticalMargin: 0,
};

function Day({ date, marking = {}, state, onPress }) {
  const { selected, dots = [] } = marking;
  const label = [formatDay(date.dateString, 'EEEE d MMMM'), ...dots.map((dot) => dot.key)].join(
    ', ',
  );
  return (
    <Touchable
      aria-label={label}
      aria-selected={Boolean(selected)}
      disabled={state === 'disabled'}
      style={[styles.day, selected && tint(colors.accent)]}
      onPress={() => onPress(date)}
    >
      <Text maxFontSizeMultiplier={1.4} style={[text.strong, state === 'today' && styles.today]}>
        {date.day}
      </Text>
      <View style={styles.dots}>
        {dots.map(({ key, style }) => (
          <View key={key} style={style} />
        ))}
      </View>
    </Touchable>
  );
}

function arrow(direction) {
  const Arrow = direction === 'left' ? ChevronLeft : ChevronRight;
  return <Arrow color={colors.text} size={24} />;
}

/** `dotsByDay` maps a day to its dots, each `{ key, style }`. The key is read to screen readers. */
export function MonthCalendar({ day, onChange, dotsByDay = {}, onMonthChange }) {
  const today = useToday();
  const marks = Object.entries({ [day]: [], ...dotsByDay }).map(([each, dots]) => [
    each,
    { dots, selected: each === day },
  ]);
  return (
    <Calendar
      current={day}
      maxDate={today}
      firstDay={1}
      hideExtraDays
      enableSwipeMonths
      theme={THEME}
      markedDates={Object.fromEntries(marks)}
      dayComponent={Day}
      renderArrow={arrow}
      onDayPress={({ dateString }) => onChange(dateString)}
      onMonthChange={({ dateString }) => onMonthChange?.(dateString.slice(0, 7))}
    />
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 12,
  },
  today: { color: colors.accent },
  dots: { flexDirection: 'row', gap: 3, height: 6 },
});
