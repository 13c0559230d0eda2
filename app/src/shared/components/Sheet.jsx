import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useRef, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, space, text } from '../theme/index.js';
import { IconButton } from './IconButton.jsx';

/** The route options of a sheet. "Contained" keeps iOS from drawing it over the toasts. */
export const SHEET_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

// The library takes its handle and footer as component types, so their content comes by context.
const SheetContext = createContext(null);

export function useIsInSheet() {
  return useContext(SheetContext) !== null;
}

function Handle() {
  const { title, close } = useContext(SheetContext);
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
      <View style={layout.row}>
        <Text role="heading" style={[text.title, layout.fill]} numberOfLines={2}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={close} />
      </View>
    </View>
  );
}

function Footer(props) {
  const { footer, setFooterHeight } = useContext(SheetContext);
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + space.sm }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}

/** The whole of a route that has SHEET_OPTIONS. It is as tall as its content. */
export function Sheet({ title, footer, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const close = () => navigation.goBack();

  function closeAfterDrag() {
    close();
    // Still here: the route is asking about unsaved input.
    if (navigation.isFocused()) sheet.current.expand();
  }

  return (
    <SheetContext value={{ title, footer, close, setFooterHeight }}>
      <Pressable aria-hidden style={styles.backdrop} onPress={close} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + space.sm}
        backgroundStyle={styles.background}
        handleComponent={Handle}
        footerComponent={Footer}
        onClose={closeAfterDrag}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.body, { paddingBottom: footerHeight + space.sm }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#000000A6' },
  background: {
    backgroundColor: colors.card,
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.xs },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  body: { gap: space.md, paddingHorizontal: space.md, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    backgroundColor: colors.card,
  },
});
