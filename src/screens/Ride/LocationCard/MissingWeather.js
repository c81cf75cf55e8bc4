import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import RefreshIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { createThemedStyles } from '../../../theme';
import { Skeleton } from '../Skeleton';

// The heights of the temperature, the details and the chart.
const SKELETON_ROWS = [
  { height: 68, width: '50%' },
  { height: 84, blockCount: 3 },
  { height: 150 },
];

function RetryButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('card.error'));

  return (
    <Touchable onPress={onPress} style={styles.retryButton}>
      <Icon icon={CloudOffIcon} color="danger" size={24} />
      <AppText variant="bodyStrong" color="danger" style={styles.message}>
        {t('card.error')}
      </AppText>
      <Icon icon={RefreshIcon} color="danger" />
    </Touchable>
  );
}

/** The body of a card whose `status` is `loading`, `outOfRange` or `error`. */
export function MissingWeather({ status, isOnline, onRetry }) {
  const { t } = useTranslation();

  if (status === 'loading') {
    return <Skeleton label={t('card.loading')} rows={SKELETON_ROWS} />;
  }
  if (status === 'error' && isOnline) {
    return <RetryButton onPress={onRetry} />;
  }
  return (
    <Notice
      icon={CloudOffIcon}
      tone="neutral"
      message={t(status === 'outOfRange' ? 'card.outOfRange' : 'card.offline')}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  retryButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.dangerSurface,
  },
  message: { flex: 1 },
}));
