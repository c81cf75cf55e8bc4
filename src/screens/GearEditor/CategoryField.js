import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../components/icons/categoryIcons';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { GEAR_CATEGORIES } from '../../domain/gear';
import { createThemedStyles } from '../../theme';

export const CategoryField = memo(function CategoryField({ value, onChangeValues }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Section title={t('gearEditor.category')}>
      <View role="radiogroup" aria-label={t('gearEditor.category')} style={styles.grid}>
        {GEAR_CATEGORIES.map(category => {
          const isSelected = category === value;
          const color = isSelected ? 'onSelected' : 'text';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChangeValues({ category })}
              style={styles.cell}
            >
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                <Icon icon={CATEGORY_ICONS[category]} color={color} size={32} />
                <AppText variant="label" color={color}>
                  {t(`category.${category}`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs / 2 },
  // Four cells to a row. A long or enlarged label widens its cell instead of breaking mid-word.
  cell: { flexGrow: 1, minWidth: '25%', padding: spacing.xs / 2 },
  tile: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  selectedTile: { backgroundColor: colors.selected },
}));
