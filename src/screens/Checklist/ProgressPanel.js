import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { HeroPanel } from '../../components/HeroPanel';
import { selectChecklistItems } from '../../data/checklistSlice';
import { getChecklistProgress } from '../../domain/checklist';
import { createThemedStyles } from '../../theme';
import { ProgressRing } from './ProgressRing';

// At the default font scale. With less width, the texts wrap below the ring.
const MIN_TEXT_WIDTH = 120;

/** The progress of a checklist that has at least one item. */
export function ProgressPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = useSelector(selectChecklistItems);

  const { checkedCount, totalCount, stage } = getChecklistProgress(items);
  const isComplete = stage === 'complete';
  const flexBasis = MIN_TEXT_WIDTH * PixelRatio.getFontScale();

  return (
    <HeroPanel style={styles.panel}>
      <ProgressRing checkedCount={checkedCount} totalCount={totalCount} />
      <View accessible style={[styles.texts, { flexBasis }]}>
        <AppText variant="title" color={isComplete ? 'success' : 'text'}>
          {t(`checklist.progress.${stage}`)}
        </AppText>
        <AppText color="secondaryText">
          {isComplete
            ? t('checklist.progress.noneRemaining')
            : t('checklist.progress.remaining', { count: totalCount - checkedCount })}
        </AppText>
      </View>
    </HeroPanel>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xl,
    marginBottom: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
}));
