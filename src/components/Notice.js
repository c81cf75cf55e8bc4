import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, TONES, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/** An announced banner. The optional `action` is `{ label, onPress }`. */
export function Notice({
  message,
  icon = CircleAlertIcon,
  tone = 'warning',
  action,
  onDismiss,
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(message);

  const { content, surface } = TONES[tone];

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[surface] }, style]}>
      <Icon icon={icon} color={content} size={18} />
      <View style={styles.body}>
        <AppText variant="captionStrong" color={content} style={styles.message}>
          {message}
        </AppText>
        {action ? (
          <Touchable onPress={action.onPress} style={[styles.control, styles.action]}>
            <AppText variant="captionStrong" color={content} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        ) : null}
      </View>
      {onDismiss ? (
        <Touchable aria-label={t('common.dismiss')} onPress={onDismiss} style={styles.control}>
          <Icon icon={XIcon} color={content} size={18} />
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.md,
  },
  // The action follows a short message and wraps below a long one.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    paddingBottom: spacing.md,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    fontWeight: '600',
  },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  action: { marginBottom: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
