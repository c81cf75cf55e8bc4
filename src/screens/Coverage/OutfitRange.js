import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Eyebrow } from '../../components/Eyebrow';
import { useFormatters } from '../../i18n/useFormatters';

/** `range` is null if the essential categories have no temperature in common. */
export function OutfitRange({ range }) {
  const { t } = useTranslation();
  const { formatTemperatureRange } = useFormatters();

  return (
    <View accessible>
      <Eyebrow label={t('coverage.outfit')} />
      <AppText variant="statistic">
        {range ? formatTemperatureRange(range) : t('coverage.outfitIncomplete')}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t('coverage.outfitHint')}
      </AppText>
    </View>
  );
}
