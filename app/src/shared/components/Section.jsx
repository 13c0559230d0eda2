import { Text, View } from 'react-native';
import { layout, text } from '../theme/index.js';

/** A label above its cards, with a short `detail` or an `action` at its right. */
export function Section({ title, detail, action, children }) {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Text role="heading" style={[text.label, layout.fill]}>
          {title}
        </Text>
        {Boolean(detail) && <Text style={text.detail}>{detail}</Text>}
        {action}
      </View>
      {children}
    </View>
  );
}
