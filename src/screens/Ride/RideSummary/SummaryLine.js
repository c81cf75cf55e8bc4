import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../theme';

/** An icon beside a column of `children`. */
export function SummaryLine({ icon, iconColor = 'secondaryText', children }) {
  const styles = useStyles();

  return (
    <View style={styles.line}>
      <Icon icon={icon} color={iconColor} size={18} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  line: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1 },
}));
