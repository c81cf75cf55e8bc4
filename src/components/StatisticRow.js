import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';

/** Large numerals under "label, unit" captions. Each of `statistics` is `{ label, value }`. */
export function StatisticRow({ statistics }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible style={styles.statistic}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="statistic">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: { flexGrow: 1 },
}));
