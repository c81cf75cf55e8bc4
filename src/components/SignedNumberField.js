import DiffIcon from 'lucide-react-native/icons/diff';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toggleSign } from '../domain/numberInput';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

/** A decimal field with a sign button, because iOS and Samsung keypads have no minus key. */
export function SignedNumberField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <TextField
      label={label}
      value={value}
      onChangeText={onChangeText}
      inputMode="decimal"
      autoCorrect={false}
      accessory={
        <Touchable
          aria-label={t('common.toggleSign', { field: label })}
          onPress={() => onChangeText(toggleSign(value))}
          style={styles.signButton}
        >
          <View style={styles.signBackground}>
            <Icon icon={DiffIcon} size={16} />
          </View>
        </Touchable>
      }
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  signButton: { width: sizes.control, height: sizes.control, padding: spacing.xs },
  signBackground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
}));
