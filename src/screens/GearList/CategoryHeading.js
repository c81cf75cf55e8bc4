import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

export function CategoryHeading({ category, itemCount }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="title" color="secondaryText" style={styles.title}>
        {t(`gearList.categories.${category}`)}
      </AppText>
      <AppText variant="captionStrong" color="secondaryText">
        {formatNumber(itemCount)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, textTransform: 'uppercase' },
}));
