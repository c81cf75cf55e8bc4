import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { GEAR_CATEGORIES } from '../../domain/gear';
import { createThemedStyles } from '../../theme';

/** An undefined `selectedCategory` selects "All". */
export function CategoryFilter({ selectedCategory, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('gearList.filter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('gearList.all')}
          isSelected={selectedCategory === undefined}
          onPress={() => onSelect(undefined)}
        />
        {GEAR_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`gearList.categories.${category}`)}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
