import { Text } from 'react-native';
import { MACROS } from '#src/shared/copy/labels.js';
import { colors } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';

/** "15 P · 16 C · 11 F", each in its colour. It goes inside a Text. */
export function MacroLine({ totals }) {
  return MACROS.map(({ kind, field, label }, index) => (
    <Text key={kind}>
      {index > 0 && ' · '}
      <Text
        style={{ color: colors[kind] }}
      >{`${wholeText(totals[field] || 0)}\u00a0${label[0]}`}</Text>
    </Text>
  ));
}
