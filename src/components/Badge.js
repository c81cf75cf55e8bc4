import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, TONES, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const Badge = memo(function Badge({ label, icon, tone = 'accent' }) {
  const { colors } = useTheme();
  const styles = useStyles();

  const { content, surface } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
      {icon ? <Icon icon={icon} color={content} size={14} /> : null}
      <AppText variant="label" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1, fontWeight: '700' },
}));
