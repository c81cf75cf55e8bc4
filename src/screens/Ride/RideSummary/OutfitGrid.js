import { View } from 'react-native';

import { createThemedStyles } from '../../../theme';
import { OutfitTile } from './OutfitTile';

/** The items that the rider starts in. */
export function OutfitGrid({ entries, onExplain }) {
  const styles = useStyles();

  const wornEntries = entries.filter(entry => entry.isWornAtStart);

  if (wornEntries.length === 0) {
    return null;
  }

  return (
    <View style={styles.grid}>
      {wornEntries.map(({ item, useLiner }) => (
        <View key={item.category} style={styles.cell}>
          <OutfitTile item={item} useLiner={useLiner} onPress={onExplain} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
}));
