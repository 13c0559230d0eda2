import { goalTargets } from '@platespeak/rules/fields';
import { singleGoal } from '@platespeak/rules/goals';
import { KCAL_PER_GRAM } from '@platespeak/rules/meals';
import { roundTo, sumOf } from '@platespeak/rules/numbers';
import { convertWeight } from '@platespeak/rules/weights';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Text, View } from 'react-native';
import {
  Button,
  Card,
  ExerciseField,
  IconButton,
  NumberField,
  Section,
} from '#src/shared/components/index.js';
import { MACROS } from '#src/shared/copy/labels.js';
import { useServices } from '#src/shared/state/index.js';
import { colors, layout, text } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';

/** Shown in the user's unit, and stored as it was given until it is edited. */
function WeightGoalField({ label, goal, unit, rule, onChange }) {
  const shown =
    goal.unit === unit || !goal.target
      ? goal.target
      : roundTo(convertWeight(goal.target, goal.unit, unit), 1);
  return (
    <NumberField
      label={`${label} (${unit})`}
      rule={rule}
      value={shown}
      onChange={(target) => onChange({ ...goal, target, unit })}
    />
  );
}

export function GoalsForm({ form, unit, onChange }) {
  const { newId } = useServices();
  const change = (changes) => onChange({ ...form, ...changes });
  const changeLift = (index, goal) => change({ lifts: form.lifts.with(index, goal) });
  const macroKcal = sumOf(MACROS, ({ kind }) => (form[kind] || 0) * KCAL_PER_GRAM[kind]);

  function addLift() {
    const goal = { ...singleGoal('liftWeight', null, unit), id: newId(), exerciseName: '' };
    change({ lifts: [...form.lifts, goal] });
  }

  return (
    <>
      <Section title="Every day">
        <Card>
          <NumberField
            label="Calories (kcal)"
            step={50}
            rule={goalTargets.calories}
            value={form.calories}
            onChange={(calories) => change({ calories })}
          />
          <View style={layout.columns}>
            {MACROS.map(({ kind, label }) => (
              <NumberField
                key={kind}
                label={`${label} (g)`}
                style={layout.fill}
                rule={goalTargets[kind]}
                value={form[kind]}
                onChange={(grams) => change({ [kind]: grams })}
              />
            ))}
          </View>
          <Text style={text.detail}>These macros add up to {wholeText(macroKcal)} kcal.</Text>
        </Card>
      </Section>
      <Section title="Body weight" detail="Optional">
        <Card>
          <WeightGoalField
            label="Target body weight"
            goal={form.bodyWeight}
            unit={unit}
            rule={goalTargets.bodyWeight.nullable()}
            onChange={(bodyWeight) => change({ bodyWeight })}
          />
        </Card>
      </Section>
      <Section title="Lifts" detail="Optional">
        {form.lifts.map((goal, index) => (
          <Card key={goal.id}>
            <ExerciseField
              value={goal.exerciseName}
              trailing={
                <IconButton
                  bare
                  icon={Trash}
                  label="Remove lift goal"
                  color={colors.quiet}
                  onPress={() => change({ lifts: form.lifts.toSpliced(index, 1) })}
                />
              }
              onChange={(exerciseName) => changeLift(index, { ...goal, exerciseName })}
            />
            <WeightGoalField
              label="Target weight"
              goal={goal}
              unit={unit}
              rule={goalTargets.liftWeight}
              onChange={(changed) => changeLift(index, changed)}
            />
          </Card>
        ))}
        <Button compact variant="secondary" icon={Plus} label="Add a lift goal" onPress={addLift} />
      </Section>
    </>
  );
}
