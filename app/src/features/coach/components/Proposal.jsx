import { DAILY_GOAL_KINDS, dailyTargets, singleGoal } from '@platespeak/rules/goals';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { lineText, useSaveTemplate, useStartWorkout } from '#src/features/workouts/index.js';
import { Button, Card, Figure } from '#src/shared/components/index.js';
import { MACROS } from '#src/shared/copy/labels.js';
import { useSave } from '#src/shared/hooks/index.js';
import { useStoreStateWhileFocused } from '#src/shared/state/index.js';
import { colors, layout, text } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';

function ProposedWorkout({ name, exercises }) {
  const navigation = useNavigation();
  const start = useStartWorkout();
  const saveTemplate = useSaveTemplate();
  const plan = { name, exercises };
  return (
    <Card>
      <Text style={text.label}>Proposed workout</Text>
      <Text style={text.cardTitle}>{name}</Text>
      {exercises.map((line, index) => (
        <View key={index} accessible>
          <Text style={text.strong}>{line.name}</Text>
          <Text style={text.detail}>{lineText(line)}</Text>
        </View>
      ))}
      <View style={layout.wrap}>
        <Button
          compact
          label="Start"
          style={styles.button}
          onPress={async () => (await start('manual', plan)) && navigation.navigate('Session')}
        />
        <Button
          compact
          variant="secondary"
          label="Save as template"
          style={styles.button}
          onPress={() => saveTemplate(plan)}
        />
      </View>
    </Card>
  );
}

function ProposedTargets({ targets }) {
  const { save } = useSave();
  const current = dailyTargets(useStoreStateWhileFocused().logbook.goals());
  const isApplied = DAILY_GOAL_KINDS.every((kind) => current[kind] === targets[kind]);
  const apply = () => save(DAILY_GOAL_KINDS.map((kind) => singleGoal(kind, targets[kind])));
  return (
    <Card>
      <Text style={text.label}>Proposed daily targets</Text>
      {[{ kind: 'calories', label: 'Calories', unit: 'kcal' }, ...MACROS].map(
        ({ kind, label, unit = 'g' }) => (
          <View key={kind} accessible style={layout.row}>
            <Text style={[text.strong, layout.fill, { color: colors[kind] }]}>{label}</Text>
            {current[kind] !== targets[kind] && (
              <Text style={text.detail}>{wholeText(current[kind])} to</Text>
            )}
            <Figure value={wholeText(targets[kind])} unit={unit} />
          </View>
        ),
      )}
      <Button
        compact
        label={isApplied ? 'Applied' : 'Apply'}
        disabled={isApplied}
        onPress={apply}
      />
    </Card>
  );
}

/** Nothing changes until one of its buttons is tapped. */
export function Proposal({ kind, ...proposal }) {
  return kind === 'workout' ? <ProposedWorkout {...proposal} /> : <ProposedTargets {...proposal} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
