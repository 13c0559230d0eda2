import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, Sheet } from '#src/shared/components/index.js';
import { useLeaveGuard, useSave } from '#src/shared/hooks/index.js';
import { useLogbook } from '#src/shared/state/index.js';
import { SetFields } from '../components/SetFields.jsx';
import { useLogSets } from '../hooks/useLogSets.js';

export function EditSetSheet({ route }) {
  const { set } = route.params;
  const isStored = useLogbook().set(set.id) !== null;
  const { save, deleteWithUndo } = useSave();
  const { tick, correct } = useLogSets();
  const [draft, setDraft] = useState(set);
  const leaveAfter = useLeaveGuard(draft !== set);

  const footer = set.completedAt ? (
    <Button label="Save" onPress={() => leaveAfter(correct([draft]))} />
  ) : (
    <>
      <Button
        compact
        variant="quiet"
        label="Save as planned"
        onPress={() => leaveAfter(save([draft]))}
      />
      <Button icon={Check} label="Log set" onPress={() => leaveAfter(tick(draft))} />
    </>
  );

  return (
    <Sheet title={set.exercise} footer={footer}>
      <SetFields set={draft} onChange={(changes) => setDraft({ ...draft, ...changes })} />
      {isStored && (
        <Button
          compact
          variant="danger"
          icon={Trash}
          label="Delete set"
          onPress={() => leaveAfter(deleteWithUndo([set], 'Deleted the set'))}
        />
      )}
    </Sheet>
  );
}
