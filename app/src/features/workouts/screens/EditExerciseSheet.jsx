import { canonicalExerciseName } from '@platespeak/rules/exercises';
import { NOTE_LIMIT } from '@platespeak/rules/fields';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, ExerciseField, Sheet, TextField } from '#src/shared/components/index.js';
import { useLeaveGuard, useSave } from '#src/shared/hooks/index.js';

export function EditExerciseSheet({ route }) {
  const { exercise } = route.params;
  const { save, deleteWithUndo } = useSave();
  const [draft, setDraft] = useState(exercise);
  const leaveAfter = useLeaveGuard(draft !== exercise);

  const saveChanges = () =>
    leaveAfter(save([{ ...draft, name: canonicalExerciseName(draft.name) }]));
  const remove = () => leaveAfter(deleteWithUndo([exercise], `Deleted ${exercise.name}`));

  return (
    <Sheet title="Edit exercise" footer={<Button label="Save" onPress={saveChanges} />}>
      <ExerciseField value={draft.name} onChange={(name) => setDraft({ ...draft, name })} />
      <TextField
        label="Note"
        multiline
        maxLength={NOTE_LIMIT}
        value={draft.note ?? ''}
        onChangeText={(note) => setDraft({ ...draft, note: note || null })}
      />
      <Button compact variant="danger" icon={Trash} label="Delete exercise" onPress={remove} />
    </Sheet>
  );
}
