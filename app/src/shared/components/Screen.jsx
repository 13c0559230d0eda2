import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../theme/index.js';

/**
 * A header, a scrolling body, and a footer pinned above the safe area and the keyboard.
 * With `scrolls={false}` the body has no padding, for a list that scrolls by itself.
 */
export function Screen({ header, footer, gutter = space.lg, scrolls = true, children }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const sides = { paddingHorizontal: gutter };

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {header && <View style={sides}>{header}</View>}
        {scrolls ? (
          <ScrollView
            contentContainerStyle={[styles.body, sides]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, sides]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flexGrow: 1, gap: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingVertical: space.sm },
});
