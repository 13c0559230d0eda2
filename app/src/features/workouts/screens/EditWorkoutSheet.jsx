import { localTimeOf, timestampAt, toTimestamp } from '@platespeak/rules/days';
import { fields, problemWith } from '@platespeak/rules/fields';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, DayStepper, Sheet, TextField } from '#src/shared/components/index.js';
import { useLeaveGuard, useSave } from '#src/shared/hooks/index.js';
import { useLogbook, useServices } from '#src/shared/state/index.js';

function movedTo(localDay, workout, timeZone) {
  if (localDay === workout.localDay) return workout;
  const startedAt = timestampAt(localDay, localTimeOf(workout.startedAt, timeZone), timeZone);
  const length = Date.parse(workout.endedAt) - Date.parse(workout.startedAt);
  return { ...workout, localDay, startedAt, endedAt: toTimestamp(Date.parse(startedAt) + length) };
}

export function EditWorkoutSheet({ route }) {
  const { clock, health } = useServices();
  const { save, deleteWithUndo } = useSave();
  const workout = useLogbook().get('workout', route.params.workoutId);
  const [name, setName] = useState(workout.name);
  const [day, setDay] = useState(workout.localDay);
  const leaveAfter = useLeaveGuard(name !== workout.name || day !== workout.localDay);

  const saveChanges = () =>
    leaveAfter(save([{ ...movedTo(day, workout, clock.timeZone()), name, deletedAt: null }]));

  function remove() {
    const healthNote =
      workout.healthSyncState === 'synced' ? `. Its copy stays in ${health.name}.` : '';
    return leaveAfter(deleteWithUndo([workout], `Deleted ${workout.name}${healthNote}`));
  }

  return (
    <Sheet title="Edit workout" footer={<Button label="Save" onPress={saveChanges} />}>
      <TextField
        label="Name"
        value={name}
        error={problemWith(fields.name, name)}
        onChangeText={setName}
      />
      {workout.status === 'finished' && <DayStepper day={day} onChange={setDay} />}
      <Button compact variant="danger" icon={Trash} label="Delete workout" onPress={remove} />
    </Sheet>
  );
}
