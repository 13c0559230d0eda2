import { StyleSheet, Text, View } from 'react-native';
import { layout, space, text } from '../theme/index.js';

/** A label above its cards, with a short `detail` at its right. */
export function Section({ title, detail, children }) {
  return (
    <View style={layout.stack}>
      <View style={styles.heading}>
        <Text role="heading" style={text.label}>
          {title}
        </Text>
        {Boolean(detail) && <Text style={text.detail}>{detail}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
