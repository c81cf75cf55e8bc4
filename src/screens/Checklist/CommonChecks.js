import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { selectChecklistItems } from '../../data/checklistSlice';
import { getSuggestedTexts } from '../../domain/checklist';
import { createThemedStyles } from '../../theme';

const CHECK_NAMES = ['tires', 'chain', 'lights', 'fuel', 'documents'];

/** Offers the common checks that the list lacks. Nothing is saved until a chip is pressed. */
export function CommonChecks({ onAdd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = useSelector(selectChecklistItems);

  const candidateTexts = CHECK_NAMES.map(name => t(`checklist.commonChecks.${name}`));
  const texts = getSuggestedTexts(items, candidateTexts);

  if (texts.length === 0) {
    return null;
  }

  return (
    <View style={styles.container}>
      <Section title={t('checklist.commonChecks.title')}>
        <View style={styles.chips}>
          {texts.map(text => (
            <Chip
              key={text}
              icon={PlusIcon}
              label={text}
              aria-label={t('checklist.commonChecks.add', { text })}
              onPress={() => onAdd(text)}
            />
          ))}
        </View>
      </Section>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
