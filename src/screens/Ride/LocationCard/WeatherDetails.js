import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';

// Above this font scale, three columns would break inside a value.
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

function Detail({ label, value, valueColor, caption }) {
  const styles = useStyles();

  return (
    <View accessible style={styles.detail}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="value" color={valueColor}>
        {value}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </View>
  );
}

export function WeatherDetails({ sample: { snapshot, rainy } }) {
  const { t } = useTranslation();
  const { formatPercent, formatPrecipitation, formatTemperature, formatWindSpeed } =
    useFormatters();
  const styles = useStyles();

  const isFontLarge = PixelRatio.getFontScale() > MAX_SINGLE_ROW_FONT_SCALE;
  const hasProbability = snapshot.precipProbPct !== null;
  const precipitation = formatPrecipitation(snapshot.precipMm);

  return (
    <View style={[styles.details, isFontLarge && styles.wrappingDetails]}>
      <Detail
        label={t('card.air')}
        value={formatTemperature(snapshot.tempC)}
        caption={t('card.feelsLike', { temperature: formatTemperature(snapshot.feelsLikeC) })}
      />
      <Detail
        label={t('card.rain')}
        value={hasProbability ? formatPercent(snapshot.precipProbPct) : precipitation}
        valueColor={rainy ? 'rain' : 'text'}
        caption={hasProbability ? precipitation : t('card.unknownChance')}
      />
      <Detail
        label={t('card.wind')}
        value={formatWindSpeed(snapshot.windKmh)}
        caption={t('card.gusts', { speed: formatWindSpeed(snapshot.gustKmh) })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  details: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  wrappingDetails: { flexWrap: 'wrap' },
  detail: { flexShrink: 1, minWidth: '22%' },
}));
