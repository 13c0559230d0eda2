import { runsText, setText } from '@platespeak/rules/setText';
import { completedSetsOf } from '@platespeak/rules/workouts';
import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, Text, View } from 'react-native';
import { Button, Card, Figure, Screen, Section } from '#src/shared/components/index.js';
import { useProfile } from '#src/shared/state/index.js';
import { colors, layout, radius, space, text, tint } from '#src/shared/theme/index.js';
import { planOf } from '../utils/plans.js';
import { WorkoutFigures } from './WorkoutFigures.jsx';

export function WorkoutDone({ workout }) {
  const navigation = useNavigation();
  const { weightUnit } = useProfile();
  const records = completedSetsOf(workout).filter((set) => set.isPR);

  const footer = (
    <>
      <Button
        variant="secondary"
        icon={BookmarkPlus}
        label="Save as template"
        onPress={() => navigation.replace('Plan', { plan: planOf(workout) })}
      />
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.top}>
        <View style={[styles.badge, tint(colors.accent)]}>
          <Check color={colors.accent} size={44} />
        </View>
        <Text style={text.label}>Workout complete</Text>
        <Text role="heading" style={[text.headline, styles.name]}>
          {workout.name}
        </Text>
      </View>
      <WorkoutFigures workout={workout} />
      {records.length > 0 && (
        <Section title="New records">
          <Card style={tint(colors.record)}>
            {records.map((set) => (
              <View key={set.id} accessible style={layout.row}>
                <Trophy color={colors.record} size={18} />
                <Text style={[text.strong, layout.fill]}>{set.exercise}</Text>
                <Figure value={setText(set, weightUnit)} color={colors.record} />
              </View>
            ))}
          </Card>
        </Section>
      )}
      <Section title="Exercises">
        <Card>
          {workout.exercises.map(({ id, name, sets }) => (
            <View key={id} accessible>
              <Text style={text.strong}>{name}</Text>
              <Text style={text.detail}>
                {runsText(
                  sets.filter((set) => set.completedAt),
                  weightUnit,
                )}
              </Text>
            </View>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', gap: space.sm, paddingTop: space.lg },
  badge: { padding: space.lg, marginBottom: space.sm, borderRadius: radius.round },
  name: { textAlign: 'center' },
});
