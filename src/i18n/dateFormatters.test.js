import { buildLocalInstant } from '../../test/builders';
import { createDateFormatters } from './dateFormatters';

const EVENING = buildLocalInstant('18:10');
const formatters = createDateFormatters({ formatLocale: 'en-US', uses24HourClock: true });

test.each([
  [true, /^18:10$/],
  [false, /^6:10\sPM$/],
])('the clock follows the device when uses24HourClock is %s', (uses24HourClock, expected) => {
  const { formatTime } = createDateFormatters({ formatLocale: 'en-US', uses24HourClock });

  expect(formatTime(EVENING)).toMatch(expected);
});

test.each([
  ['2027-05-01', '18:10'],
  ['2027-05-02', 'Sun\u00a018:10'],
  ['2027-05-08', 'May\u00a08,\u00a018:10'],
])('on 1 May a time on %s is "%s"', (date, expected) => {
  expect(formatters.formatDayTime(buildLocalInstant('18:10', date), EVENING)).toBe(expected);
});

test('a location in another zone has a foreign time', () => {
  expect(formatters.formatForeignTime('2027-05-01T06:00Z', 'Pacific/Marquesas')).toBe('20:30');
});

test('a location in the zone of the device has no foreign time', () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  expect(formatters.formatForeignTime(EVENING, timeZone)).toBeNull();
});

test('an unknown zone has no foreign time', () => {
  expect(formatters.formatForeignTime(EVENING, 'Unknown/Zone')).toBeNull();
});
