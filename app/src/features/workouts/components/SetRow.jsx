import { hasNumbers } from '@platespeak/rules/recordSchemas';
import { setText } from '@platespeak/rules/setText';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, Text, View } from 'react-native';
import { SwipeToDelete, Touchable } from '#src/shared/components/index.js';
import { useSave } from '#src/shared/hooks/index.js';
import { useProfile } from '#src/shared/state/index.js';
import { cards, colors, layout, space, text, TOUCH_SIZE } from '#src/shared/theme/index.js';
import { useLogSets } from '../hooks/useLogSets.js';
import { DraggableRow } from './DraggableRow.jsx';

function Tick({ set, label }) {
  const navigation = useNavigation();
  const { save } = useSave();
  const { tick } = useLogSets();
  const isDone = Boolean(set.completedAt);

  function toggle() {
    if (isDone) return save([{ ...set, completedAt: null }]);
    return hasNumbers(set) ? tick(set) : navigation.navigate('EditSet', { set });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      style={[cards.input, styles.tick, isDone && styles.ticked]}
      onPress={toggle}
    >
      <Check color={isDone ? colors.onAccent : colors.quiet} size={22} />
    </Touchable>
  );
}

export function SetRow({ set, number, lastTime, isInSession, onStep }) {
  const navigation = useNavigation();
  const { weightUnit } = useProfile();
  const { deleteWithUndo } = useSave();
  const name = `${set.exercise} set ${number}`;
  const numbers = setText(set, weightUnit) || 'Add numbers';
  const remarks = [
    set.warmup && 'Warm-up',
    set.rpe && `RPE ${set.rpe}`,
    lastTime && `Last time ${setText(lastTime, weightUnit)}`,
  ].filter(Boolean);

  return (
    <View style={styles.gap}>
      <SwipeToDelete onDelete={() => deleteWithUndo([set], `Deleted ${name}`)}>
        {(deleteAction) => (
          <View style={[cards.row, layout.row, styles.row]}>
            <DraggableRow
              aria-label={[name, numbers, ...remarks, set.isPR && 'record']
                .filter(Boolean)
                .join(', ')}
              style={[layout.row, styles.numbers]}
              onPress={() => navigation.navigate('EditSet', { set })}
              onStep={onStep}
              {...deleteAction}
            >
              <Text style={[text.figure, styles.number]}>{number}</Text>
              <View style={layout.fill}>
                <Text style={[text.figure, !set.completedAt && styles.planned]}>{numbers}</Text>
                {remarks.length > 0 && <Text style={text.caption}>{remarks.join(' · ')}</Text>}
              </View>
              {set.isPR && (
                <View style={styles.record}>
                  <Trophy color={colors.record} size={18} />
                  <Text style={[text.caption, styles.recordWord]}>Record</Text>
                </View>
              )}
            </DraggableRow>
            {isInSession && <Tick set={set} label={name} />}
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { paddingBottom: space.xs },
  row: { paddingLeft: space.sm, paddingRight: 6 },
  numbers: { flex: 1, minHeight: 56, paddingVertical: space.xs },
  number: { minWidth: 24, color: colors.quiet, fontSize: 14, textAlign: 'center' },
  record: { alignItems: 'center' },
  recordWord: { color: colors.record, fontWeight: '700' },
  planned: { color: colors.secondary },
  tick: {
    width: 52,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  ticked: { backgroundColor: colors.accent, borderColor: colors.accent },
});
