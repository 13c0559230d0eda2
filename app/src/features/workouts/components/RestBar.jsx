import { clockText } from '@platespeak/rules/setText';
import { StyleSheet, Text, View } from 'react-native';
import { Button, Figure, Ring } from '#src/shared/components/index.js';
import { useClockValue } from '#src/shared/hooks/index.js';
import { cards, colors, layout, space, text } from '#src/shared/theme/index.js';
import { secondsLeftOf, useCurrentRest, useRest } from '../hooks/useRest.js';

const EXTRA_SECONDS = 30;

function Countdown({ rest }) {
  const secondsLeft = useClockValue((clock) => Math.max(0, secondsLeftOf(rest, clock.now())), 250);
  return (
    <View accessible role="timer" style={[layout.row, layout.fill]}>
      <Ring share={secondsLeft / rest.seconds} color={colors.text} size={40} thickness={5} />
      <View>
        <Text style={text.label}>Rest</Text>
        <Figure size={22} value={clockText(secondsLeft)} />
      </View>
    </View>
  );
}

export function RestBar() {
  const rest = useRest();
  const current = useCurrentRest();
  if (!current) return null;
  return (
    <View style={[cards.row, layout.row, styles.bar]}>
      <Countdown rest={current} />
      <Button
        compact
        variant="secondary"
        label={`+${EXTRA_SECONDS} s`}
        onPress={() => rest.extend(EXTRA_SECONDS)}
      />
      <Button compact variant="secondary" label="Skip" aria-label="Skip rest" onPress={rest.stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.sm, paddingVertical: space.sm },
});
