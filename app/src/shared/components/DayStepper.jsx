import { addDays } from '@platespeak/rules/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useToday } from '../state/today.jsx';
import { cards, layout, text, TOUCH_SIZE } from '../theme/index.js';
import { dayText } from '../utils/format.js';
import { IconButton } from './IconButton.jsx';
import { MonthCalendar } from './MonthCalendar.jsx';
import { Touchable } from './Touchable.jsx';

/** Steps through the days up to today. The day itself opens a calendar. */
export function DayStepper({ day, onChange }) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen) {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <View style={[cards.input, styles.stepper]}>
      <View style={layout.row}>
        <IconButton
          bare
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => choose(addDays(day, -1))}
        />
        <Touchable
          aria-expanded={isOpen}
          accessibilityHint="Opens a calendar"
          style={styles.day}
          onPress={() => setIsOpen(!isOpen)}
        >
          <Text aria-live="polite" style={text.strong}>
            {dayText(day, today)}
          </Text>
        </Touchable>
        <IconButton
          bare
          icon={ChevronRight}
          label="Next day"
          disabled={day >= today}
          onPress={() => choose(addDays(day, 1))}
        />
      </View>
      {isOpen && <MonthCalendar day={day} onChange={choose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: 2 },
  day: { flex: 1, minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
