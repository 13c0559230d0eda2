import { localTimeOf } from '@platespeak/rules/days';
import { itemTotals } from '@platespeak/rules/meals';
import { useNavigation } from '@react-navigation/native';
import { Figure, ListRow, SwipeToDelete } from '#src/shared/components/index.js';
import { useSave } from '#src/shared/hooks/index.js';
import { useServices } from '#src/shared/state/index.js';
import { wholeText } from '#src/shared/utils/format.js';
import { MacroLine } from './MacroLine.jsx';

export function MealRow({ meal }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { deleteWithUndo } = useSave();
  const detail = (
    <>
      {localTimeOf(meal.eatenAt, clock.timeZone())} · <MacroLine totals={itemTotals(meal.items)} />
    </>
  );

  return (
    <SwipeToDelete onDelete={() => deleteWithUndo([meal], `Deleted ${meal.name}`)}>
      {(deleteAction) => (
        <ListRow
          title={meal.name}
          detail={detail}
          trailing={<Figure value={wholeText(meal.totalKcal)} unit="kcal" />}
          onPress={() => navigation.navigate('EditMeal', { mealId: meal.id })}
          {...deleteAction}
        />
      )}
    </SwipeToDelete>
  );
}
