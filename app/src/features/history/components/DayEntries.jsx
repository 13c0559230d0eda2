import { mealTotals } from '@platespeak/rules/meals';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { MealRow } from '#src/features/meals/index.js';
import { WorkoutRow } from '#src/features/workouts/index.js';
import { EmptyState, Section } from '#src/shared/components/index.js';
import { useToday } from '#src/shared/state/index.js';
import { dayText, wholeText } from '#src/shared/utils/format.js';

export function DayEntries({ logbook, day }) {
  const today = useToday();
  const workouts = logbook.workoutsOn(day);
  const meals = logbook.mealsOn(day);

  return (
    <Section
      title={dayText(day, today)}
      detail={meals.length > 0 && `${wholeText(mealTotals(meals).kcal)} kcal`}
    >
      {workouts.map((workout) => (
        <WorkoutRow key={workout.id} workout={workout} />
      ))}
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
      {workouts.length + meals.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title="Nothing logged"
          message="This day's workouts and meals appear here."
        />
      )}
    </Section>
  );
}
