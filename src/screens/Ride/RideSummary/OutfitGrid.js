import { View } from 'react-native';

import { useColumnCount } from '../../../components/useColumnCount';
import { createThemedStyles } from '../../../theme';
import { OutfitTile } from './OutfitTile';

const COLUMNS = { minColumnWidth: 100, initialCount: 3 };

/** The items that the rider starts in. */
export function OutfitGrid({ entries, onExplain }) {
  const styles = useStyles();
  const { columnStyle, handleLayout } = useColumnCount(COLUMNS);

  const wornEntries = entries.filter(entry => entry.isWornAtStart);

  if (wornEntries.length === 0) {
    return null;
  }

  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {wornEntries.map(({ item, useLiner }) => (
        <View key={item.category} style={[styles.cell, columnStyle]}>
          <OutfitTile item={item} useLiner={useLiner} onPress={onExplain} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
}));
