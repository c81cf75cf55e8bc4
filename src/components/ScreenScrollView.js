import { useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '../theme';
import { useFocusedFieldScrolling } from './useFocusedFieldScrolling';

/** A screen's scrolling content, with the gutter. A tap works while the keyboard is open. */
export function ScreenScrollView({ ref, contentContainerStyle, ...scrollViewProps }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const scrollingProps = useFocusedFieldScrolling(scrollViewRef);
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollingProps}
      {...scrollViewProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
