import { fields } from '@platespeak/rules/fields';
import { roundTo } from '@platespeak/rules/numbers';
import { weighInOn } from '@platespeak/rules/progress';
import { weightText } from '@platespeak/rules/setText';
import { convertWeight } from '@platespeak/rules/weights';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, DayStepper, Notice, NumberField, Sheet } from '#src/shared/components/index.js';
import { useLeaveGuard, useMoment, useSave } from '#src/shared/hooks/index.js';
import { useLogbook } from '#src/shared/state/index.js';

function suggestedWeighIn(logbook, today) {
  const { weightUnit } = logbook.profile();
  const latest = logbook.weighIns().at(-1);
  return weighInOn(
    today,
    latest ? roundTo(convertWeight(latest.value, latest.unit, weightUnit), 1) : null,
    weightUnit,
  );
}

export function WeighInSheet({ route }) {
  const stored = route.params?.weighIn;
  const logbook = useLogbook();
  const moment = useMoment();
  const { save, deleteWithUndo } = useSave();
  const [original] = useState(() => stored ?? suggestedWeighIn(logbook, moment().localDay));
  const [draft, setDraft] = useState(original);
  const leaveAfter = useLeaveGuard(draft !== original);

  const weighIn = weighInOn(draft.localDay, draft.value, draft.unit);
  const replaced = logbook.weighIns().find(({ id }) => id === weighIn.id && id !== stored?.id);
  const leftBehind = stored && stored.id !== weighIn.id ? [stored] : [];
  const saveWeighIn = () =>
    leaveAfter(
      save([weighIn, ...leftBehind.map((old) => ({ ...old, deletedAt: moment().timestamp }))]),
    );

  return (
    <Sheet title="Weigh-in" footer={<Button label="Save" onPress={saveWeighIn} />}>
      <NumberField
        label={`Body weight (${draft.unit})`}
        step={0.1}
        rule={fields.bodyWeight}
        value={draft.value}
        onChange={(value) => setDraft({ ...draft, value })}
      />
      <DayStepper day={draft.localDay} onChange={(localDay) => setDraft({ ...draft, localDay })} />
      {replaced && (
        <Notice
          message={`This replaces that day's ${weightText(replaced.value, replaced.unit)}.`}
        />
      )}
      {stored && (
        <Button
          compact
          variant="danger"
          icon={Trash}
          label="Delete weigh-in"
          onPress={() => leaveAfter(deleteWithUndo([stored], 'Deleted the weigh-in'))}
        />
      )}
    </Sheet>
  );
}
