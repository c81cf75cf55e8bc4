import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GearImage } from '../../components/GearImage';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { ProtectionIcons } from './ProtectionIcons';

export const GearCard = memo(function GearCard({ item, onOpen }) {
  const { formatTemperatureRange } = useFormatters();
  const styles = useStyles();

  return (
    <Touchable onPress={() => onOpen(item.id)} style={styles.button}>
      <Card style={styles.card}>
        <GearImage item={item} iconColor="accentText" iconSize={76} style={styles.image} />
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {item.name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="secondaryText">
            {formatTemperatureRange(item)}
          </AppText>
          <ProtectionIcons wind={item.wind} water={item.water} />
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm },
  image: { aspectRatio: 4 / 3, borderRadius: radii.md, backgroundColor: colors.accentSurface },
  name: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
}));
