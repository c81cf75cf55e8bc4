import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { HeroPanel } from './HeroPanel';

/** A hero panel that says why a screen has no content. `children` are the next actions. */
export function EmptyState({ illustration, title, message, children }) {
  const styles = useStyles();

  return (
    <HeroPanel style={styles.panel}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </HeroPanel>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: { padding: spacing.xxl },
  illustration: { alignItems: 'center', paddingVertical: spacing.sm },
  title: { fontSize: 28, lineHeight: 33 },
}));
