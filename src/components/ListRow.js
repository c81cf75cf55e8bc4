import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A row of a RowGroup. It is a button if `onPress` is given. */
export function ListRow({
  icon,
  label,
  color,
  value,
  valueColor,
  trailingIcon,
  ...containerProps
}) {
  const styles = useStyles();

  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container accessible style={styles.row} {...containerProps}>
      {icon ? <Icon icon={icon} color={color ?? 'secondaryText'} /> : null}
      <View style={styles.texts}>
        <AppText color={color} style={styles.text}>
          {label}
        </AppText>
        {value ? (
          <AppText variant="bodyStrong" color={valueColor} style={styles.text}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailingIcon ? <Icon icon={trailingIcon} color={valueColor ?? 'secondaryText'} /> : null}
    </Container>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
}));
