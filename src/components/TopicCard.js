import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

/** One titled paragraph of a text screen. `children` follow the paragraph. */
export function TopicCard({ icon, title, text, children }) {
  const styles = useStyles();

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.iconTile}>
          <Icon icon={icon} color="accentText" />
        </View>
        <AppText role="heading" variant="value" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="secondaryText">{text}</AppText>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: { padding: spacing.sm, borderRadius: radii.sm, backgroundColor: colors.accentSurface },
  title: { flex: 1, minWidth: 0 },
}));
