import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GearImage } from '../../components/GearImage';
import { createThemedStyles } from '../../theme';

/** A thumbnail of `item` beside a title and a caption. `children` follow the text. */
export function GearLine({ item, title, titleColor, caption, children }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <GearImage item={item} iconColor={titleColor} iconSize={28} style={styles.thumbnail} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1 },
}));
