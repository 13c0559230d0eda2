import { MEAL_TYPES, mealTotals } from '@platespeak/rules/meals';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { View } from 'react-native';
import {
  BackHeader,
  Button,
  DayStepper,
  EmptyState,
  IconButton,
  Screen,
  Section,
} from '#src/shared/components/index.js';
import { MEAL_TYPE_LABELS } from '#src/shared/copy/labels.js';
import { useLogbook, useToday } from '#src/shared/state/index.js';
import { layout } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';
import { FrequentMeals } from '../components/FrequentMeals.jsx';
import { MacroLine } from '../components/MacroLine.jsx';
import { MealRow } from '../components/MealRow.jsx';
import { NutritionCard } from '../components/NutritionCard.jsx';

function MealGroup({ mealType, meals }) {
  if (meals.length === 0) return null;
  const totals = mealTotals(meals);
  const detail = (
    <>
      {wholeText(totals.kcal)} kcal · <MacroLine totals={totals} />
    </>
  );
  return (
    <Section title={MEAL_TYPE_LABELS[mealType]} detail={detail}>
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
    </Section>
  );
}

export function FoodLogScreen({ navigation }) {
  const logbook = useLogbook();
  const today = useToday();
  // Null follows today past midnight.
  const [earlierDay, setEarlierDay] = useState(null);
  const day = earlierDay ?? today;
  const meals = logbook.mealsOn(day);

  const addByHand = (
    <IconButton
      icon={Plus}
      label="Add by hand"
      onPress={() => navigation.navigate('EditMeal', { day })}
    />
  );

  return (
    <Screen
      header={<BackHeader title="Food Log" action={addByHand} />}
      footer={
        <Button
          icon={Mic}
          label="Say a meal"
          onPress={() => navigation.navigate('VoiceLog', { mode: 'meal', day: earlierDay })}
        />
      }
    >
      <View style={layout.stack}>
        <DayStepper
          day={day}
          onChange={(chosen) => setEarlierDay(chosen === today ? null : chosen)}
        />
        <NutritionCard logbook={logbook} day={day} />
      </View>
      {meals.length === 0 && (
        <EmptyState
          icon={Utensils}
          title="No meals logged"
          message="Say what you ate, and it appears here with its calories and macros."
        />
      )}
      {MEAL_TYPES.map((mealType) => (
        <MealGroup
          key={mealType}
          mealType={mealType}
          meals={meals.filter((meal) => meal.mealType === mealType)}
        />
      ))}
      <FrequentMeals day={day} />
    </Screen>
  );
}
