import { StyleSheet, View } from 'react-native';
import { Button } from '#src/shared/components/index.js';
import { layout } from '#src/shared/theme/index.js';

const SCALES = [
  { factor: 0.5, label: 'Half' },
  { factor: 1.5, label: '1.5×' },
  { factor: 2, label: 'Double' },
];

export function ScaleButtons({ subject, onScale }) {
  return (
    <View style={layout.columns}>
      {SCALES.map(({ factor, label }) => (
        <Button
          key={factor}
          compact
          variant="secondary"
          label={label}
          aria-label={`${label} ${subject}`}
          style={styles.button}
          onPress={() => onScale(factor)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0 },
});
