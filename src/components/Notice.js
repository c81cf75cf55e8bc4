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
      <AppText variant="captionStrong" color={content} style={styles.message}>
        {message}
      </AppText>
      {action ? (
        <Touchable onPress={action.onPress} style={styles.control}>
          <AppText variant="captionStrong" color={content} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      ) : null}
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
  message: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    fontWeight: '600',
  },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '36%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
}));
