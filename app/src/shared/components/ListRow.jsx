import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { cards, colors, layout, space, text } from '../theme/index.js';
import { Touchable } from './Touchable.jsx';

/** A row that opens something. `trailing` takes the place of the chevron. */
export function ListRow({
  icon: Icon,
  iconColor = colors.secondary,
  title,
  detail,
  trailing = <ChevronRight color={colors.quiet} size={20} />,
  style,
  ...rest
}) {
  return (
    <Touchable style={[cards.row, styles.row, style]} {...rest}>
      {Icon && <Icon color={iconColor} size={22} />}
      <View style={layout.fill}>
        <Text style={text.strong} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && <Text style={text.detail}>{detail}</Text>}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 12,
  },
});
