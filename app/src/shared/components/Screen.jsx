import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../theme/index.js';

/**
 * A header, a scrolling body, and a footer pinned above the safe area and the keyboard.
 * With `scrolls={false}` the body has no padding, for a list that scrolls by itself.
 */
export function Screen({ header, footer, gutter = space.lg, scrolls = true, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const sides = { paddingHorizontal: gutter };

  const pinned = footer && (
    <View
      style={[styles.footer, sides]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header && <View style={sides}>{header}</View>}
      {scrolls ? (
        <>
          <KeyboardAwareScrollView
            style={layout.fill}
            bottomOffset={footerHeight + space.xl}
            contentContainerStyle={[styles.body, sides]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{pinned}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <View style={layout.fill}>{children}</View>
          {pinned}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flexGrow: 1, gap: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingVertical: space.sm, backgroundColor: colors.page },
});
