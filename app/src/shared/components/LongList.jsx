import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index.js';

function Gap() {
  return <View style={styles.gap} />;
}

/** Draws only the rows in view, so it costs the same however many there are. */
export function LongList({ gutter = space.lg, ...listProps }) {
  return (
    <FlashList
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingTop: space.sm,
        paddingBottom: space.lg,
      }}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top would arrive out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
});
