import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const DAYS_PER_WEEK = 7;

/** Each formatter takes an instant as an ISO string, a Date or epoch milliseconds. */
export function createDateFormatters({ formatLocale, uses24HourClock }) {
  const timeOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  // Constructing an Intl formatter is slow on Hermes, so each is created once, on first use.
  const dateTimeFormats = new Map();

  function formatInstant(instant, options) {
    const cacheKey = JSON.stringify(options);
    if (!dateTimeFormats.has(cacheKey)) {
      dateTimeFormats.set(cacheKey, new Intl.DateTimeFormat(formatLocale, options));
    }
    // No-break spaces keep a time such as "8:45 AM" on one line.
    return dateTimeFormats.get(cacheKey).format(new Date(instant)).replace(/\s/g, '\u00a0');
  }

  function formatTime(instant) {
    return formatInstant(instant, timeOptions);
  }

  /** The time alone on the day of `now`, otherwise with its weekday or its date. */
  function formatDayTime(instant, now) {
    const dayCount = Math.abs(differenceInCalendarDays(instant, now));
    if (dayCount === 0) {
      return formatTime(instant);
    }
    const dayOptions =
      dayCount < DAYS_PER_WEEK ? { weekday: 'short' } : { month: 'short', day: 'numeric' };
    return formatInstant(instant, { ...dayOptions, ...timeOptions });
  }

  /** The time in the IANA `timeZone`, or null if it equals the device's or is unknown. */
  function formatForeignTime(instant, timeZone) {
    try {
      const foreignTime = formatInstant(instant, { ...timeOptions, timeZone });
      return foreignTime === formatTime(instant) ? null : foreignTime;
    } catch {
      // DateTimeFormat throws a RangeError for a zone that the device's database lacks.
      return null;
    }
  }

  return {
    formatTime,
    formatDayTime,
    formatForeignTime,
    formatWeekday: instant => formatInstant(instant, { weekday: 'short' }),
    formatDay: instant =>
      formatInstant(instant, { weekday: 'long', month: 'long', day: 'numeric' }),
    formatDate: instant =>
      formatInstant(instant, { year: 'numeric', month: 'short', day: 'numeric' }),
  };
}
