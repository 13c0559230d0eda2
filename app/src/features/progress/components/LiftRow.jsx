import { roundTo } from '@platespeak/rules/numbers';
import { estimatedOneRepMax } from '@platespeak/rules/personalRecords';
import { setText } from '@platespeak/rules/setText';
import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { Figure, ListRow } from '#src/shared/components/index.js';
import { colors, text } from '#src/shared/theme/index.js';
import { dayText } from '#src/shared/utils/format.js';

export function LiftRow({ lift, today, unit }) {
  const navigation = useNavigation();
  const { name, heaviest, best, bestE1rm } = lift;
  const shown = heaviest.weight ? heaviest : best;

  const estimate = bestE1rm && (
    <View style={styles.estimate}>
      <Figure
        value={roundTo(estimatedOneRepMax(bestE1rm.set, unit), 1)}
        unit={unit}
        color={colors.record}
      />
      <Text style={text.caption}>est. 1RM</Text>
    </View>
  );

  return (
    <ListRow
      title={name}
      detail={`${setText(shown, unit)} · ${dayText(shown.localDay, today)}`}
      trailing={estimate ?? undefined}
      onPress={() => navigation.navigate('Lift', { name })}
    />
  );
}
