import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { HeroPanel } from './HeroPanel';
import { Icon } from './Icon';

/** The hero panel that states the main point of a text screen. */
export function HeadlinePanel({ icon, iconColor, headline, summary }) {
  const styles = useStyles();

  return (
    <HeroPanel style={styles.panel}>
      <Icon icon={icon} color={iconColor} size={36} />
      <AppText role="heading" variant="title">
        {headline}
      </AppText>
      <AppText color="secondaryText">{summary}</AppText>
    </HeroPanel>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: { padding: spacing.xxl },
}));
