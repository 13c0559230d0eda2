import { fields, problemWith } from '@platespeak/rules/fields';
import { planSchema } from '@platespeak/rules/recordSchemas';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  BackHeader,
  Button,
  IconButton,
  Screen,
  Section,
  TextField,
} from '#src/shared/components/index.js';
import { useLeaveGuard, useSave } from '#src/shared/hooks/index.js';
import { colors, space } from '#src/shared/theme/index.js';
import { showError } from '#src/shared/utils/toasts.js';
import { PlanEditor } from '../components/PlanEditor.jsx';
import { useSaveTemplate } from '../hooks/useSaveTemplate.js';
import { useStartWorkout } from '../hooks/useStartWorkout.js';

function titleOf({ plan, isScan }) {
  if (isScan) return 'From the board';
  return plan.id ? 'Edit template' : 'New template';
}

/** Edits a template, a template-to-be, or what a scan found. */
export function PlanScreen({ navigation, route }) {
  const { plan, isScan = false } = route.params;
  const start = useStartWorkout();
  const saveTemplate = useSaveTemplate();
  const { deleteWithUndo } = useSave();
  const [draft, setDraft] = useState(plan);
  // A scan was paid for, so even unedited it is not dropped without a question.
  const leaveAfter = useLeaveGuard(isScan || draft !== plan);

  function startWorkout() {
    const problem = problemWith(planSchema, draft.exercises);
    if (problem) return showError(new Error(problem));
    return leaveAfter(start('photo', draft), () => navigation.replace('Session'));
  }

  const deleteButton = plan.id && (
    <IconButton
      icon={Trash}
      label="Delete template"
      color={colors.danger}
      onPress={() => leaveAfter(deleteWithUndo([plan], `Deleted ${plan.name}`))}
    />
  );
  const footer = isScan ? (
    <>
      <Button
        variant="secondary"
        label="Save as template"
        onPress={() => leaveAfter(saveTemplate(draft))}
      />
      <Button label="Start workout" onPress={startWorkout} />
    </>
  ) : (
    <Button label="Save template" onPress={() => leaveAfter(saveTemplate(draft))} />
  );

  return (
    <Screen
      gutter={space.md}
      header={<BackHeader title={titleOf(route.params)} action={deleteButton} />}
      footer={footer}
    >
      <TextField
        label="Name"
        value={draft.name}
        error={draft.name === plan.name ? null : problemWith(fields.templateName, draft.name)}
        onChangeText={(name) => setDraft({ ...draft, name })}
      />
      <Section title="Exercises" detail="A blank takes last time's number">
        <PlanEditor
          lines={draft.exercises}
          onChange={(exercises) => setDraft({ ...draft, exercises })}
        />
      </Section>
    </Screen>
  );
}
