import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../theme';

/** Gives a group of choices the same visible label as a TextField. */
export function FieldGroup({ label, children }) {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <AppText variant="eyebrow" color="secondaryText">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
}));
