import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { GearImage } from '../../../components/GearImage';
import { Sheet } from '../../../components/Sheet';
import { getLowestCoveredC } from '../../../domain/gear';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';

export function ReasonSheet({ entry: { item, reason, wornSamples }, onOpenGear, onClose }) {
  const { t } = useTranslation();
  const { formatTemperatureRange } = useFormatters();
  const styles = useStyles();

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      footer={<Button label={t('summary.openGear')} onPress={onOpenGear} />}
    >
      <View style={styles.row}>
        <GearImage item={item} iconColor="accentText" iconSize={48} style={styles.image} />
        <AppText style={styles.reason}>
          {t(`summary.reason.${reason}`, {
            context: item.hasLiner ? 'liner' : undefined,
            range: formatTemperatureRange({ minC: getLowestCoveredC(item), maxC: item.maxC }),
            place: wornSamples[0].location.name,
          })}
        </AppText>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  image: { width: 80, height: 80, borderRadius: radii.md, backgroundColor: colors.accentSurface },
  reason: { flex: 1 },
}));
