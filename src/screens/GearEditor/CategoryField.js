import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../components/icons/categoryIcons';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useColumnCount } from '../../components/useColumnCount';
import { GEAR_CATEGORIES } from '../../domain/gear';
import { createThemedStyles } from '../../theme';

const COLUMNS = { minColumnWidth: 82, initialCount: 4 };

export const CategoryField = memo(function CategoryField({ value, onChangeValues }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { columnStyle, handleLayout } = useColumnCount(COLUMNS);

  return (
    <Section title={t('gearEditor.category')}>
      <View
        role="radiogroup"
        aria-label={t('gearEditor.category')}
        onLayout={handleLayout}
        style={styles.grid}
      >
        {GEAR_CATEGORIES.map(category => {
          const isSelected = category === value;
          const color = isSelected ? 'onSelected' : 'text';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChangeValues({ category })}
              style={[styles.cell, columnStyle]}
            >
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                <Icon icon={CATEGORY_ICONS[category]} color={color} size={32} />
                <AppText variant="label" color={color} style={styles.label}>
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
  cell: { padding: spacing.xs / 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  label: { textAlign: 'center' },
  selectedTile: { backgroundColor: colors.selected },
}));
