import { useState } from 'react';
import { BackHeader, Button, Screen } from '#src/shared/components/index.js';
import { useLeaveGuard, useMoment, useSave } from '#src/shared/hooks/index.js';
import { useLogbook, useProfile } from '#src/shared/state/index.js';
import { GoalsForm } from '../components/GoalsForm.jsx';
import { goalChanges, goalsFormOf } from '../utils/goalsForm.js';

export function GoalsScreen() {
  const logbook = useLogbook();
  const { weightUnit } = useProfile();
  const { save } = useSave();
  const moment = useMoment();
  const [goals] = useState(logbook.goals);
  const [edited, setEdited] = useState(null);
  const leaveAfter = useLeaveGuard(edited !== null);
  const form = edited ?? goalsFormOf(goals, weightUnit);
  const saveGoals = () => leaveAfter(save(goalChanges(form, goals, moment().timestamp)));

  return (
    <Screen
      header={<BackHeader title="Goals" />}
      footer={<Button label="Save goals" onPress={saveGoals} />}
    >
      <GoalsForm form={form} unit={weightUnit} onChange={setEdited} />
    </Screen>
  );
}
