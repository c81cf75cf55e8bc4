import { useSelector } from 'react-redux';

import { selectDeviceLocale } from '../../../data/deviceSlice';
import { useServices } from '../../../services/ServicesContext';
import { combineDayAndTime } from './localTimes';

/** Changes the clock time of the instant `value` with the platform's picker and keeps its day. */
export function ClockTimePicker({ value, onChange, onClose }) {
  const { TimePicker } = useServices();
  const { uses24HourClock } = useSelector(selectDeviceLocale);

  return (
    <TimePicker
      value={new Date(value)}
      uses24HourClock={uses24HourClock}
      onChange={time => onChange(combineDayAndTime(value, time))}
      onClose={onClose}
    />
  );
}
