import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import DropletOffIcon from 'lucide-react-native/icons/droplet-off';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CATEGORY_ICONS } from '../../components/icons/categoryIcons';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TYPICAL_RIDING_RANGE } from '../../domain/coverage';
import { useFormatters } from '../../i18n/useFormatters';

/** The `gaps` in words. Pressing one calls `onAddGear` with its category. */
export function GapList({ gaps, onAddGear }) {
  const { t } = useTranslation();
  const { formatRangeLimit, formatTemperatureRange, temperatureSymbol } = useFormatters();

  function formatLimit(tempC) {
    return Number.isFinite(tempC) ? formatRangeLimit(tempC) : null;
  }

  return (
    <Section title={t('coverage.gapsTitle')}>
      <RowGroup>
        {gaps.map(({ type, category, minC, maxC, affectsRide }) => (
          <ListRow
            key={`${type}-${category}-${minC}`}
            icon={type === 'waterproof' ? DropletOffIcon : CATEGORY_ICONS[category]}
            label={t(`coverage.gaps.${type}.${category}`, {
              min: formatLimit(minC),
              max: formatLimit(maxC),
              unit: temperatureSymbol,
            })}
            value={affectsRide ? t('coverage.thisRide') : undefined}
            valueColor={affectsRide ? 'warning' : undefined}
            trailingIcon={PlusIcon}
            accessibilityHint={t('gear.add')}
            onPress={() => onAddGear(category)}
          />
        ))}
        {gaps.length === 0 ? (
          <ListRow icon={CircleCheckIcon} label={t('coverage.noGaps')} color="success" />
        ) : null}
      </RowGroup>
      <AppText variant="caption" color="secondaryText">
        {t('coverage.gapsHint', { range: formatTemperatureRange(TYPICAL_RIDING_RANGE) })}
      </AppText>
    </Section>
  );
}
