import DropletIcon from 'lucide-react-native/icons/droplet';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { GearLine } from '../GearLine';
import { joinDetails } from '../joinDetails';

const RowContent = memo(function RowContent({ item, useLiner, isOutOfRange }) {
  const { t } = useTranslation();
  const { formatTemperatureRange } = useFormatters();
  const styles = useStyles();

  const isForRain = item.category === 'rainsuit' && !isOutOfRange;

  return (
    <GearLine
      item={item}
      title={item.name}
      caption={joinDetails(t(`category.${item.category}`), formatTemperatureRange(item))}
    >
      <View style={styles.badges}>
        {isForRain ? <Badge icon={DropletIcon} tone="rain" label={t('card.badge.rain')} /> : null}
        {useLiner ? <Badge label={t('card.badge.liner')} /> : null}
        {isOutOfRange ? <Badge tone="warning" label={t('card.badge.outOfRange')} /> : null}
      </View>
    </GearLine>
  );
});

export function GearRow({ onPress, ...contentProps }) {
  return (
    <Touchable onPress={() => onPress(contentProps.item.id)}>
      <RowContent {...contentProps} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '36%' },
}));
