import { NAME_LIMIT } from '@platespeak/rules/fields';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/index.js';
import { TextField } from './TextField.jsx';

export function SearchField({ label, ...fieldProps }) {
  const icon = (
    <View style={styles.icon}>
      <Search color={colors.quiet} size={18} />
    </View>
  );
  return (
    <TextField
      label={label}
      hidesLabel
      placeholder={label}
      autoCorrect={false}
      maxLength={NAME_LIMIT}
      leading={icon}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 12 },
});
