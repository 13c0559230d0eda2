import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { colors, tint } from '../theme/index.js';
import { ListRow } from './ListRow.jsx';

/** One option in a list. `role` is 'radio' or 'checkbox'. */
export function Choice({ role = 'radio', isChosen, style, ...row }) {
  const Mark = isChosen ? CircleCheck : Circle;
  return (
    <ListRow
      role={role}
      aria-checked={isChosen}
      style={[isChosen && tint(colors.accent), style]}
      trailing={<Mark color={isChosen ? colors.accent : colors.quiet} size={22} />}
      {...row}
    />
  );
}
