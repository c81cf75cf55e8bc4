import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

// The data's CC BY 4.0 license requires this link wherever the data is shown.
const PROVIDER = { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' };

async function openProviderSite() {
  try {
    await Linking.openURL(PROVIDER.url);
  } catch {
    // The phone has no browser. The link's text still gives the address.
  }
}

export function ForecastSource({ fetchedAt, now }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {fetchedAt ? (
        <AppText variant="caption" color="secondaryText">
          {t('ride.updated', { time: formatDayTime(fetchedAt, now) })}
        </AppText>
      ) : null}
      <Touchable role="link" onPress={openProviderSite} style={styles.link}>
        <AppText variant="caption" color="accentText">
          {PROVIDER.name}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing, typography }) => {
  const touchPadding = (sizes.touchTarget - typography.caption.lineHeight) / 2;
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    link: { marginVertical: -touchPadding, paddingVertical: touchPadding },
  };
});
