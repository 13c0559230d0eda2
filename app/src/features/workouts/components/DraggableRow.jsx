import { useReorderableDrag } from 'react-native-reorderable-list';
import { Touchable } from '#src/shared/components/index.js';

export const DRAG_AFTER_MS = 300;

const MOVES = [
  { name: 'moveUp', label: 'Move up', step: -1 },
  { name: 'moveDown', label: 'Move down', step: 1 },
];

/** A tap opens the row, and a hold drags it. Screen readers get actions that call `onStep`. */
export function DraggableRow({
  onStep,
  accessibilityActions = [],
  onAccessibilityAction,
  ...touchable
}) {
  const drag = useReorderableDrag();

  function act(event) {
    const move = MOVES.find(({ name }) => name === event.nativeEvent.actionName);
    return move ? onStep(move.step) : onAccessibilityAction(event);
  }

  return (
    <Touchable
      delayLongPress={DRAG_AFTER_MS}
      accessibilityActions={[
        ...MOVES.map(({ step, ...action }) => action),
        ...accessibilityActions,
      ]}
      onAccessibilityAction={act}
      onLongPress={drag}
      {...touchable}
    />
  );
}
