import { sumOf } from '@platespeak/rules/numbers';
import { plural } from '@platespeak/rules/setText';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Button, ListRow, SwipeToDelete } from '#src/shared/components/index.js';
import { useSave } from '#src/shared/hooks/index.js';
import { cards, layout } from '#src/shared/theme/index.js';
import { linesByExercise } from '../utils/plans.js';

export function TemplateRow({ template, onStart }) {
  const navigation = useNavigation();
  const { deleteWithUndo } = useSave();
  const exerciseCount = plural(linesByExercise(template.exercises).length, 'exercise');
  const setCount = plural(
    sumOf(template.exercises, (line) => line.sets),
    'set',
  );

  return (
    <SwipeToDelete onDelete={() => deleteWithUndo([template], `Deleted ${template.name}`)}>
      {(deleteAction) => (
        <View style={[cards.row, layout.row, styles.row]}>
          <ListRow
            title={template.name}
            detail={`${exerciseCount} · ${setCount}`}
            accessibilityHint="Edits the template"
            trailing={null}
            style={styles.name}
            onPress={() => navigation.navigate('Plan', { plan: template })}
            {...deleteAction}
          />
          <Button
            compact
            variant="tinted"
            icon={Play}
            label="Start"
            aria-label={`Start ${template.name}`}
            onPress={onStart}
          />
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 12 },
  name: { flex: 1, borderWidth: 0, paddingHorizontal: 0 },
});
