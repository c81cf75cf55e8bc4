import CheckIcon from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme';

export function CheckMark({ isChecked }) {
  const styles = useStyles();

  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked ? <Icon icon={CheckIcon} color="onSelected" size={18} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    borderRadius: radii.pill,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
}));
