import { fields, NOTE_LIMIT, problemWith } from '@platespeak/rules/fields';
import { planLineSchema } from '@platespeak/rules/recordSchemas';
import {
  EditableList,
  ExerciseField,
  NumberField,
  TextField,
} from '#src/shared/components/index.js';
import { useProfile } from '#src/shared/state/index.js';
import { blankLine, lineText } from '../utils/plans.js';
import { SetFields } from './SetFields.jsx';

const describe = (line) => ({
  title: line.name,
  detail: lineText(line),
  problem: problemWith(planLineSchema, line),
});

function LineFields({ line, hasNotes, onChange }) {
  return (
    <>
      <ExerciseField value={line.name} onChange={(name) => onChange({ name })} />
      <NumberField
        label="Sets"
        step={1}
        rule={fields.setCount}
        value={line.sets}
        onChange={(sets) => onChange({ sets })}
      />
      <SetFields set={line} onChange={onChange}>
        {hasNotes && (
          <TextField
            label="Note"
            maxLength={NOTE_LIMIT}
            value={line.note ?? ''}
            onChangeText={(note) => onChange({ note: note || null })}
          />
        )}
      </SetFields>
    </>
  );
}

export function PlanEditor({ lines, onChange, hasNotes = true }) {
  const { weightUnit } = useProfile();
  return (
    <EditableList
      noun="exercise"
      items={lines}
      newItem={blankLine(weightUnit)}
      describe={describe}
      renderFields={(line, change) => (
        <LineFields line={line} hasNotes={hasNotes} onChange={change} />
      )}
      onChange={onChange}
    />
  );
}
