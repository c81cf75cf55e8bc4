import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import HistoryIcon from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/useFormatters';
import { WarningLine } from './WarningLine';

export function DataProblems({ problems }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();

  return problems.map(({ status, locations }) => (
    <WarningLine
      key={status}
      icon={status === 'stale' || status === 'loading' ? HistoryIcon : CloudOffIcon}
      message={t(`summary.dataProblem.${status}`, {
        places: formatList(locations.map(location => location.name)),
      })}
    />
  ));
}
