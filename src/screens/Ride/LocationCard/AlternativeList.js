import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { GearRow } from './GearRow';

const COLLAPSED_ROW_COUNT = 3;

export function AlternativeList({ alternatives, onOpenGear }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const extraRowCount = alternatives.length - COLLAPSED_ROW_COUNT;
  const visibleRows = isExpanded ? alternatives : alternatives.slice(0, COLLAPSED_ROW_COUNT);

  if (alternatives.length === 0) {
    return null;
  }

  return (
    <Section role="group" aria-label={t('card.alternatives')} title={t('card.alternatives')}>
      {visibleRows.map(row => (
        <GearRow key={row.item.id} {...row} onPress={onOpenGear} />
      ))}
      {extraRowCount > 0 ? (
        <Button
          label={isExpanded ? t('card.showFewer') : t('card.showMore', { count: extraRowCount })}
          variant="link"
          isCompact
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : null}
    </Section>
  );
}
