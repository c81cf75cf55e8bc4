import { ScrollView } from 'react-native';

import { createThemedStyles } from '../theme';

/** A screen's scrolling content, with the gutter. A tap works while the keyboard is open. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }) {
  const styles = useStyles();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
