import { addDays } from '@platespeak/rules/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { useToday } from '../state/today.jsx';
import { cards, layout, text } from '../theme/index.js';
import { dayText } from '../utils/format.js';
import { IconButton } from './IconButton.jsx';

/** Steps through the days up to today. */
export function DayStepper({ day, onChange }) {
  const today = useToday();
  return (
    <View style={[cards.input, layout.row, styles.stepper]}>
      <IconButton
        bare
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => onChange(addDays(day, -1))}
      />
      <Text aria-live="polite" style={[text.strong, styles.day]}>
        {dayText(day, today)}
      </Text>
      <IconButton
        bare
        icon={ChevronRight}
        label="Next day"
        disabled={day >= today}
        onPress={() => onChange(addDays(day, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: 2 },
  day: { flex: 1, textAlign: 'center' },
});
