import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { StorageNotice } from './StorageNotice';

/** The root of every screen. It keeps `children` and `footer` clear of insets and the keyboard. */
export function Screen({ footer, children }) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const styles = useStyles();

  // The tab bar, where there is one, covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    // Android needs padding too: an edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <StorageNotice />
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
