import { fields } from '@platespeak/rules/fields';
import { StyleSheet, Text, View } from 'react-native';
import { GoalsForm, PersonaChoices } from '#src/features/profile/index.js';
import {
  Button,
  Card,
  Choice,
  Figure,
  NumberField,
  Section,
  Segments,
} from '#src/shared/components/index.js';
import { MACROS, UNIT_LABELS } from '#src/shared/copy/labels.js';
import { colors, layout, space, text } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';
import { goalsFormFor } from '../utils/answers.js';

const LEVELS = {
  beginner: ['Beginner', 'New to lifting, or back after a long break'],
  intermediate: ['Intermediate', 'Training steadily for a year or more'],
  advanced: ['Advanced', 'Years of planned training'],
};
const AIMS = {
  strength: 'Get stronger',
  loseWeight: 'Lose weight',
  gainWeight: 'Gain weight',
  keepWeight: 'Keep my weight',
};
const GEAR = {
  none: 'None',
  dumbbells: 'Dumbbells',
  barbell: 'Barbell',
  machines: 'Machines',
  fullGym: 'Full gym',
};

function ManyChoices({ options, values, goTogether, onChange }) {
  const withOption = (option) => [...values.filter((value) => goTogether(value, option)), option];
  const without = (option) => values.filter((value) => value !== option);
  return Object.entries(options).map(([option, title]) => (
    <Choice
      key={option}
      role="checkbox"
      title={title}
      isChosen={values.includes(option)}
      onPress={() => onChange(values.includes(option) ? without(option) : withOption(option))}
    />
  ));
}

function LevelStep({ answers, onChange }) {
  return Object.entries(LEVELS).map(([fitnessLevel, [title, detail]]) => (
    <Choice
      key={fitnessLevel}
      title={title}
      detail={detail}
      isChosen={answers.fitnessLevel === fitnessLevel}
      onPress={() => onChange({ fitnessLevel })}
    />
  ));
}

function AimsStep({ answers, onChange }) {
  return (
    <ManyChoices
      options={AIMS}
      values={answers.goalTypes}
      goTogether={(...pair) => pair.includes('strength')}
      onChange={(goalTypes) => onChange({ goalTypes })}
    />
  );
}

function EquipmentStep({ answers, onChange }) {
  return (
    <ManyChoices
      options={GEAR}
      values={answers.equipment}
      goTogether={(...pair) => !pair.includes('none')}
      onChange={(equipment) => onChange({ equipment })}
    />
  );
}

function WeightStep({ answers, onChange }) {
  const { weightUnit, bodyWeight } = answers;
  const form = goalsFormFor(answers);
  return (
    <View style={styles.weight}>
      <Segments
        label="Unit"
        options={UNIT_LABELS}
        value={weightUnit}
        onChange={(unit) => onChange({ weightUnit: unit })}
      />
      <NumberField
        label={`Body weight (${weightUnit})`}
        rule={fields.bodyWeight.nullable()}
        value={bodyWeight}
        onChange={(value) => onChange({ bodyWeight: value })}
      />
      {answers.goals ? (
        <GoalsForm form={form} unit={weightUnit} onChange={(goals) => onChange({ goals })} />
      ) : (
        <Section title="Suggested each day">
          <Card style={layout.stack}>
            <Figure
              size={28}
              value={wholeText(form.calories)}
              unit="kcal"
              color={colors.calories}
            />
            <Text style={text.detail}>
              {MACROS.map(({ kind }) => `${form[kind]} g ${kind}`).join(' · ')}
            </Text>
            <Button
              compact
              variant="secondary"
              label="Adjust goals"
              onPress={() => onChange({ goals: form })}
            />
          </Card>
        </Section>
      )}
    </View>
  );
}

function TrainerStep({ answers, onChange }) {
  return <PersonaChoices value={answers.persona} onChange={(persona) => onChange({ persona })} />;
}

/** `gives` names the answers that skipping the step puts back to their defaults. */
export const STEPS = [
  { title: 'How long have you trained?', Fields: LevelStep, gives: ['fitnessLevel'] },
  { title: 'What are your goals?', Fields: AimsStep, gives: ['goalTypes'] },
  { title: 'What equipment do you have?', Fields: EquipmentStep, gives: ['equipment'] },
  { title: 'What do you weigh?', Fields: WeightStep, gives: ['bodyWeight', 'goals'] },
  { title: 'Pick your trainer', Fields: TrainerStep },
];

const styles = StyleSheet.create({
  weight: { gap: space.lg },
});
