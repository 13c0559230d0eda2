import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, Text, View } from 'react-native';
import { layout, space, text } from '../theme/index.js';
import { IconButton } from './IconButton.jsx';

export function BackHeader({ title, detail, action }) {
  const navigation = useNavigation();
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text role="heading" style={text.title} numberOfLines={1}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text style={text.detail} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm },
  titles: { flex: 1, marginLeft: space.xs },
});
