import { StyleSheet, Text, View } from 'react-native';
import { layout, space, text } from '../theme/index.js';

export function TabHeader({ title, action }) {
  return (
    <View style={[layout.row, styles.header]}>
      <Text
        role="heading"
        style={[text.tabTitle, layout.fill]}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm },
});
