import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../i18n/useFormatters';
import { SummaryLine } from './SummaryLine';

export function ChangeList({ changes, departureMs }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();

  return changes.map(({ sample: { location, timeMs }, actions }) => (
    <SummaryLine key={`${location.id}-${timeMs}`} icon={ArrowLeftRightIcon}>
      <AppText variant="bodyStrong">
        {t(timeMs === departureMs ? 'summary.changeTitle' : 'summary.timedChangeTitle', {
          place: location.name,
          time: formatDayTime(timeMs, departureMs),
        })}
      </AppText>
      {actions.map(({ type, item, useLiner }) => (
        <AppText key={item.id} variant="caption" color="secondaryText">
          {t(`summary.action.${type}`, {
            context: useLiner ? 'liner' : undefined,
            name: item.name,
          })}
        </AppText>
      ))}
    </SummaryLine>
  ));
}
