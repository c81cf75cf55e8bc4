import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/Section';
import { useFormatters } from '../../../i18n/useFormatters';
import { GearLine } from '../GearLine';
import { GearRow } from './GearRow';

export function RecommendedList({ gear, onOpenGear }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();

  const { picks, unfitCategories, unsavedCategories, lacksRainGear } = gear;
  const missingRows = [...unfitCategories.map(category => [category]), unsavedCategories].filter(
    categories => categories.length > 0,
  );

  return (
    <Section role="group" aria-label={t('card.recommended')} title={t('card.recommended')}>
      {picks.map(pick => (
        <GearRow key={pick.item.category} {...pick} onPress={onOpenGear} />
      ))}
      {lacksRainGear ? (
        <GearLine
          item={{ category: 'rainsuit' }}
          title={t('card.noWaterproofGear')}
          titleColor="warning"
          caption={t('category.rainsuit')}
        />
      ) : null}
      {missingRows.map(categories => (
        <GearLine
          key={categories[0]}
          item={{ category: categories[0] }}
          title={t('card.nothingSuitable')}
          titleColor="secondaryText"
          caption={formatList(categories.map(category => t(`category.${category}`)))}
        />
      ))}
    </Section>
  );
}
