import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed screen: a back button, an optional title and one optional `action`. */
export const StackHeader = memo(function StackHeader({ title, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {title ? (
        <AppText role="heading" variant="button" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.action}>{action}</View>
    </View>
  );
});

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: sizes.control },
}));
