import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';

/** A group of cards or controls under an uppercase heading. */
export function Section({ title, children, ...viewProps }) {
  const styles = useStyles();

  return (
    <View style={styles.section} {...viewProps}>
      <AppText role="heading" variant="eyebrow" color="secondaryText">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
}));
