import DropletIcon from 'lucide-react-native/icons/droplet';
import DropletOffIcon from 'lucide-react-native/icons/droplet-off';
import WindIcon from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme';

// The level is shown by shape, so it does not depend on color.
const LEVEL_SHAPES = {
  none: 'plain',
  partial: 'outlined',
  resistant: 'outlined',
  full: 'filled',
  waterproof: 'filled',
};
const ICON_COLORS = { plain: 'secondaryText', outlined: 'text', filled: 'onSelected' };

function ProtectionIcon({ icon, level, label }) {
  const styles = useStyles();

  const shape = LEVEL_SHAPES[level];

  return (
    <View role="img" aria-label={label} style={[styles.circle, styles[shape]]}>
      <Icon icon={icon} color={ICON_COLORS[shape]} size={14} />
    </View>
  );
}

export function ProtectionIcons({ wind, water }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <ProtectionIcon icon={WindIcon} level={wind} label={t(`gear.wind.descriptions.${wind}`)} />
      <ProtectionIcon
        icon={water === 'none' ? DropletOffIcon : DropletIcon}
        level={water}
        label={t(`gear.water.descriptions.${water}`)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.text },
  filled: { backgroundColor: colors.selected },
}));
