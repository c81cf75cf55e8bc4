import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.row}>
      <Icon icon={CircleAlertIcon} color="danger" size={18} />
      <AppText variant="captionStrong" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1, fontWeight: '600' },
}));
