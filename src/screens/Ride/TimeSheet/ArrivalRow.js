import FlagIcon from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../i18n/useFormatters';
import { ClockTimePicker } from './ClockTimePicker';

export function ArrivalRow({ value, isExpanded, onChange, onExpandedChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  return (
    <>
      <ListRow
        icon={FlagIcon}
        label={t('timeSheet.arriveAt')}
        value={formatTime(value)}
        valueColor={isExpanded ? 'accentText' : 'text'}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
      />
      {isExpanded ? (
        <ClockTimePicker
          value={value}
          onChange={onChange}
          onClose={() => onExpandedChange(false)}
        />
      ) : null}
    </>
  );
}
