import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/Section';
import { useFormatters } from '../../../i18n/useFormatters';
import { GearLine } from '../GearLine';
import { GearRow } from './GearRow';

export function RecommendedList({ gear, onOpenGear }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();

  const { picks, missingClothing, lacksRainGear } = gear;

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
      {missingClothing.length > 0 ? (
        <GearLine
          item={{ category: missingClothing[0] }}
          title={t('card.nothingSuitable')}
          titleColor="secondaryText"
          caption={formatList(missingClothing.map(category => t(`category.${category}`)))}
        />
      ) : null}
    </Section>
  );
}
