import XIcon from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 96;
const SLIDE_DURATION_MS = 220;

/**
 * A modal bottom sheet that is open while it is mounted. The close button, the backdrop and
 * Android's back action call `onClose`. Set `isScrollable` to false if `children` is a list.
 */
export function Sheet({ title, onClose, isScrollable = true, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? 0 : SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.get() }] }),
    [offset],
  );

  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={XIcon} label={t('common.close')} variant="inset" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    marginTop: spacing.xxxl,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xl,
  },
  footer: { paddingTop: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
