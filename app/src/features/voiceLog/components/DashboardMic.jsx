import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { space, text } from '#src/shared/theme/index.js';
import { HoldToLog } from './HoldToLog.jsx';

export function DashboardMic() {
  const isShort = useWindowDimensions().height < 700;
  return (
    <View style={styles.dock}>
      <HoldToLog size={isShort ? 88 : 136} />
      <Text style={text.caption}>Hold, and say a set or a meal</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { alignItems: 'center', gap: space.sm },
});
