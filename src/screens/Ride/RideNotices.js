import ClockIcon from 'lucide-react-native/icons/clock';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { selectIsOnline, selectNow } from '../../data/deviceSlice';
import { arrivalNoticeDismissed, selectIsArrivalNoticeVisible } from '../../data/rideSlice';
import { selectOldestFetchTime } from '../../data/weatherSlice';
import { useFormatters } from '../../i18n/useFormatters';

export function RideNotices() {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const isOnline = useSelector(selectIsOnline);
  const fetchedAt = useSelector(selectOldestFetchTime);
  const isArrivalNoticeVisible = useSelector(selectIsArrivalNoticeVisible);

  const offlineMessage = fetchedAt
    ? t('ride.offlineWithForecast', { time: formatDayTime(fetchedAt, now) })
    : t('ride.offline');

  return (
    <>
      {isOnline ? null : <Notice icon={WifiOffIcon} message={offlineMessage} />}
      {isArrivalNoticeVisible ? (
        <Notice
          icon={ClockIcon}
          tone="accent"
          message={t('ride.arrivalPassed')}
          onDismiss={() => dispatch(arrivalNoticeDismissed())}
        />
      ) : null}
    </>
  );
}
