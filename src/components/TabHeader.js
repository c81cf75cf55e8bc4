import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';

/** The large title of a tab. `subtitle` is text or an element; `children` are its buttons. */
export function TabHeader({ title, subtitle, style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.header, style]}>
      <View style={styles.titles}>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
}));
