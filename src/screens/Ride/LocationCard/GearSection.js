import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createThemedStyles } from '../../../theme';

export function GearSection({ title, children }) {
  const styles = useStyles();

  return (
    <View role="group" aria-label={title} style={styles.section}>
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
