import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, TONES, useTheme } from '../../theme';
import { joinDetails } from './joinDetails';
import { useHazardDescriptions } from './useHazardDescriptions';

export function HazardSheet({ hazards, now, onClose }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const descriptions = useHazardDescriptions(hazards);

  return (
    <Sheet title={t('hazards.title')} onClose={onClose}>
      {descriptions.map(({ type, sample, icon, label, tone }) => (
        <View key={type} accessible style={styles.hazard}>
          <View style={[styles.iconFrame, { backgroundColor: colors[TONES[tone].surface] }]}>
            <Icon icon={icon} color={TONES[tone].content} size={22} />
          </View>
          <View style={styles.texts}>
            <AppText variant="button">{label}</AppText>
            <AppText variant="caption" color="secondaryText">
              {joinDetails(
                sample.location.name,
                sample.isNow ? t('ride.now') : formatDayTime(sample.timeMs, now),
              )}
            </AppText>
            <AppText style={styles.explanation}>{t(`hazards.explanation.${type}`)}</AppText>
          </View>
        </View>
      ))}
      <AppText variant="caption" color="secondaryText">
        {t('hazards.note')}
      </AppText>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  hazard: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.sm },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.sm,
  },
  texts: { flex: 1 },
  explanation: { marginTop: spacing.xs },
}));
