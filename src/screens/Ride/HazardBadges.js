import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme';
import { useHazardDescriptions } from './useHazardDescriptions';

export function HazardBadges({ hazards, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const descriptions = useHazardDescriptions(hazards);

  if (hazards.length === 0) {
    return null;
  }

  return (
    <Touchable accessibilityHint={t('hazards.hint')} onPress={onPress} style={styles.badges}>
      {descriptions.map(({ type, icon, label, tone }) => (
        <Badge key={type} icon={icon} label={label} tone={tone} />
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    // Extends the touch target without adding space.
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
