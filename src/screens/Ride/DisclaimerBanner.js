import InfoIcon from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme';

// The banner is pinned, so at a larger scale it would hide the content.
const MAX_FONT_SCALE = 1.4;

export function DisclaimerBanner() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.banner}>
      <Icon icon={InfoIcon} color="secondaryText" size={14} />
      <AppText
        variant="label"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {t('ride.disclaimer')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.track,
  },
  text: { flexShrink: 1, fontWeight: '500' },
}));
