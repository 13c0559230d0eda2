import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Button, IconButton } from '#src/shared/components/index.js';
import { colors, layout, radius, space, text } from '#src/shared/theme/index.js';

// Below a screen's header, and far from the main button and the keyboard.
const HEADER_HEIGHT = 60;

function ToastCard({ type, text1, isVisible, hide, props: { onUndo } }) {
  if (!isVisible) return null;

  function undo() {
    hide();
    return onUndo();
  }

  return (
    <View style={[layout.row, styles.card, styles[type]]}>
      <Text role="alert" aria-live="polite" style={[text.body, styles.words]}>
        {text1}
      </Text>
      {onUndo ? (
        <Button compact variant="tinted" label="Undo" onPress={undo} />
      ) : (
        <IconButton
          bare
          icon={X}
          label="Dismiss message"
          color={colors.quiet}
          onPress={() => hide()}
        />
      )}
    </View>
  );
}

const card = (toast) => <ToastCard {...toast} />;
const CONFIG = { info: card, error: card, trainer: card };

export function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={CONFIG} topOffset={insets.top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: space.md,
    paddingLeft: space.md,
    paddingRight: 6,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.quiet,
    backgroundColor: colors.selected,
  },
  words: { flex: 1, paddingVertical: 6 },
  error: { borderColor: colors.danger },
  trainer: { borderColor: colors.accent },
});
