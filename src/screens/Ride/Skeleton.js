import { View } from 'react-native';

import { createThemedStyles } from '../../theme';

/** Placeholder blocks in the shape of the content. Each of `rows` is `{ height, blockCount }`. */
export function Skeleton({ label, rows }) {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeleton}>
      {rows.map(({ height, blockCount = 1, width }, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height, width }]}>
          {Array.from({ length: blockCount }, (_, blockIndex) => (
            <View key={blockIndex} style={styles.block} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  block: { flex: 1, borderRadius: radii.md, backgroundColor: colors.inset },
}));
