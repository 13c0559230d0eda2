import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text } from 'react-native';
import { ListRow } from '#src/shared/components/index.js';
import { colors } from '#src/shared/theme/index.js';
import { dayText } from '#src/shared/utils/format.js';
import { bestsOf } from '../utils/liftBests.js';

export function LiftRow({ lift, today, unit }) {
  const navigation = useNavigation();
  const lines = bestsOf(lift, unit).map(({ label, value, day }, index) => (
    <Text key={label}>
      {index > 0 && '\n'}
      {label} <Text style={styles.value}>{value}</Text> · {dayText(day, today)}
    </Text>
  ));
  return (
    <ListRow
      title={lift.name}
      detail={lines}
      trailing={null}
      onPress={() => navigation.navigate('Lift', { name: lift.name })}
    />
  );
}

const styles = StyleSheet.create({
  value: { color: colors.record, fontWeight: '700' },
});
