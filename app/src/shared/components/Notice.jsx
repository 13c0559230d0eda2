import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, radius, space, text, tint } from '../theme/index.js';
import { Button } from './Button.jsx';

const TONES = {
  info: { Icon: Info, color: colors.secondary },
  offline: { Icon: WifiOff, color: colors.secondary },
  warning: { Icon: TriangleAlert, color: colors.record },
  error: { Icon: CircleAlert, color: colors.danger },
};

/** A message that stays in place. `action` is `{ label, onPress }`. */
export function Notice({ tone = 'info', title, message, action }) {
  const { Icon, color } = TONES[tone];
  return (
    <View style={[styles.notice, tint(color)]}>
      <View accessible role="alert" aria-live="polite" style={styles.words}>
        <Icon color={color} size={20} />
        <View style={layout.fill}>
          {Boolean(title) && <Text style={text.strong}>{title}</Text>}
          {Boolean(message) && <Text style={[text.detail, !title && styles.alone]}>{message}</Text>}
        </View>
      </View>
      {action && <Button variant="secondary" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: 12, borderRadius: radius.row },
  words: { flexDirection: 'row', gap: 12 },
  alone: { color: colors.text },
});
