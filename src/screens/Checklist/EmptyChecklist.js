import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { createThemedStyles } from '../../theme';
import { CheckMark } from './CheckMark';

const ILLUSTRATION_ROWS = [
  { isChecked: true, width: '55%' },
  { isChecked: true, width: '70%' },
  { isChecked: false, width: '40%' },
];

function Illustration() {
  const styles = useStyles();

  return (
    <View style={styles.illustration}>
      {ILLUSTRATION_ROWS.map(({ isChecked, width }) => (
        <View key={width} style={styles.row}>
          <CheckMark isChecked={isChecked} />
          <View style={[styles.line, { width }]} />
        </View>
      ))}
    </View>
  );
}

export function EmptyChecklist() {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<Illustration />}
      title={t('checklist.empty.title')}
      message={t('checklist.empty.message')}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  illustration: { gap: spacing.sm, width: 208, transform: [{ rotate: '-4deg' }] },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  line: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.outline },
}));
