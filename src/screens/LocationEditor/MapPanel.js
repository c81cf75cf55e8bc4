import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TopicCard } from '../../components/TopicCard';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme';

/** The map with its hint, or an explanation in a build that has no Maps API key. */
export function MapPanel({ coordinate, initialCenter, onPick }) {
  const { t } = useTranslation();
  const { MapPicker } = useServices();
  const styles = useStyles();

  if (MapPicker === null) {
    return (
      <TopicCard
        icon={MapPinOffIcon}
        title={t('locationEditor.mapUnavailable.title')}
        text={t('locationEditor.mapUnavailable.message')}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.map}>
        <MapPicker coordinate={coordinate} initialCenter={initialCenter} onPick={onPick} />
      </View>
      <View style={styles.hint}>
        <AppText variant="captionStrong" style={styles.hintText}>
          {t('locationEditor.mapHint')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  panel: {
    marginHorizontal: -spacing.sm,
    borderRadius: radii.hero,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  map: { aspectRatio: 4 / 3 },
  hint: {
    position: 'absolute',
    // At the top, because Google's logo at the bottom of the map must stay visible.
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  hintText: { textAlign: 'center' },
}));
