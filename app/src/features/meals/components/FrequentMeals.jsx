import { localTimeOf } from '@platespeak/rules/days';
import { mealTypeAt } from '@platespeak/rules/meals';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { ListRow, Section } from '#src/shared/components/index.js';
import { useClockValue } from '#src/shared/hooks/index.js';
import { useLogbook, useToday } from '#src/shared/state/index.js';
import { colors } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';
import { useSaveMeal } from '../hooks/useSaveMeal.js';
import { frequentMeals } from '../utils/frequentMeals.js';

/** What the user usually eats at this time of day. One touch logs it again. */
export function FrequentMeals({ day, onLogged }) {
  const today = useToday();
  const { repeat } = useSaveMeal();
  const mealType = useClockValue((clock) => mealTypeAt(localTimeOf(clock.now(), clock.timeZone())));
  const meals = frequentMeals(useLogbook(), { today, mealType });
  if (meals.length === 0) return null;

  async function logAgain(meal) {
    if (await repeat(meal, day ?? today)) onLogged?.();
  }

  return (
    <Section title={`Your usual ${mealType}`} detail="Free">
      {meals.map((meal) => (
        <ListRow
          key={meal.name}
          aria-label={`Log ${meal.name} again`}
          icon={Repeat}
          title={meal.name}
          detail={`${wholeText(meal.totalKcal)} kcal`}
          trailing={<Plus color={colors.accent} size={22} />}
          onPress={() => logAgain(meal)}
        />
      ))}
    </Section>
  );
}
