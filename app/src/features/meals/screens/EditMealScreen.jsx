import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Text } from 'react-native';
import { BackHeader, Button, IconButton, Screen } from '#src/shared/components/index.js';
import { useLeaveGuard, useMoment, useSave } from '#src/shared/hooks/index.js';
import { useLogbook } from '#src/shared/state/index.js';
import { colors, space, text } from '#src/shared/theme/index.js';
import { MealFields } from '../components/MealFields.jsx';
import { useSaveMeal } from '../hooks/useSaveMeal.js';
import { blankDraft, draftOfMeal, isEdited } from '../utils/mealDrafts.js';

/** Edits the meal `mealId`, or adds one by hand to `day`. */
export function EditMealScreen({ route }) {
  const { mealId, day } = route.params;
  const logbook = useLogbook();
  const moment = useMoment();
  const { saveDraft } = useSaveMeal();
  const { deleteWithUndo } = useSave();
  const [original] = useState(() =>
    mealId ? draftOfMeal(logbook.get('meal', mealId), moment()) : blankDraft(day, moment()),
  );
  const [draft, setDraft] = useState(original);
  const leaveAfter = useLeaveGuard(isEdited(draft, original));

  const deleteButton = mealId && (
    <IconButton
      icon={Trash}
      label="Delete meal"
      color={colors.danger}
      onPress={() => leaveAfter(deleteWithUndo([original], `Deleted ${original.name}`))}
    />
  );

  return (
    <Screen
      gutter={space.md}
      header={<BackHeader title={mealId ? 'Edit Meal' : 'Add a meal'} action={deleteButton} />}
      footer={<Button label="Save" onPress={() => leaveAfter(saveDraft(draft, original))} />}
    >
      <MealFields draft={draft} onChange={setDraft} />
      {Boolean(draft.transcript) && <Text style={text.detail}>You said: “{draft.transcript}”</Text>}
    </Screen>
  );
}
