import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radius, space, text, tint } from '../theme/index.js';

function DeleteMark() {
  return (
    <View aria-hidden style={[styles.mark, tint(colors.danger)]}>
      <Trash color={colors.danger} size={18} />
      <Text style={[text.strong, styles.word]}>Delete</Text>
    </View>
  );
}

/**
 * A swipe to the left deletes at once. `children` is a function: spread its argument on the row,
 * to give screen readers the same action.
 */
export function SwipeToDelete({ onDelete, children }) {
  const swipeable = useRef(null);

  async function deleteAfterSwipe() {
    await onDelete();
    // The row is still here if the delete failed, or if a list reuses it.
    swipeable.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={80}
      renderRightActions={() => <DeleteMark />}
      onSwipeableOpen={deleteAfterSwipe}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: 'Delete' }],
        onAccessibilityAction: () => onDelete(),
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginLeft: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
  },
  word: { color: colors.danger },
});
