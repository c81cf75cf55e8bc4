import { roundTo } from '../domain/numbers';
import {
  convertDeltaFromCelsius,
  convertFromCelsius,
  convertFromKmh,
  getRoadSpeedUnit,
} from '../domain/units';

const MINUS_SIGN = '\u2212';
const MINUTES_PER_HOUR = 60;

/**
 * Each formatter takes a metric value and returns text in the rider's unit. Units come from
 * translations, because Intl's `style: 'unit'` converts the value on iOS.
 */
export function createNumberFormatters({ formatLocale, tempUnit, windUnit, t }) {
  const temperatureSymbol = t(`units.${tempUnit}`);
  const numberFormats = new Map();

  function formatDecimal(value, minimumFractionDigits, maximumFractionDigits) {
    const cacheKey = `${minimumFractionDigits}-${maximumFractionDigits}`;
    if (!numberFormats.has(cacheKey)) {
      const options = { minimumFractionDigits, maximumFractionDigits };
      numberFormats.set(cacheKey, new Intl.NumberFormat(formatLocale, options));
    }
    const text = numberFormats.get(cacheKey).format(roundTo(value, maximumFractionDigits));
    return text.replace('-', MINUS_SIGN);
  }

  /** Omits trailing zeros. */
  function formatNumber(value, maxDecimalCount = 0) {
    return formatDecimal(value, 0, maxDecimalCount);
  }

  function appendUnit(value, unit) {
    return t('units.valueWithUnit', { value, unit });
  }

  /** The number alone, with exactly `decimalCount` decimals. */
  function formatDegrees(tempC, decimalCount = 0) {
    return formatDecimal(convertFromCelsius(tempC, tempUnit), decimalCount, decimalCount);
  }

  /** The number alone, with the precision of a gear range: at most one decimal. */
  function formatRangeLimit(tempC) {
    return formatNumber(convertFromCelsius(tempC, tempUnit), 1);
  }

  function formatTemperatureRange({ minC, maxC }) {
    const isNegative = roundTo(convertFromCelsius(minC, tempUnit), 1) < 0;
    // A dash beside a minus sign is hard to read, so a negative range uses a word.
    return t(isNegative ? 'units.signedRange' : 'units.range', {
      min: formatRangeLimit(minC),
      max: formatRangeLimit(maxC),
      unit: temperatureSymbol,
    });
  }

  function formatSpeed(speedKmh, speedUnit) {
    return appendUnit(formatNumber(convertFromKmh(speedKmh, speedUnit)), t(`units.${speedUnit}`));
  }

  function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) {
      return t('units.minutes', { minutes });
    }
    return t(minutes === 0 ? 'units.hours' : 'units.hoursAndMinutes', { hours, minutes });
  }

  return {
    temperatureSymbol,
    // For prefilled fields, which accept only ASCII digits and these two separators.
    decimalSeparator: formatNumber(0.5, 1).includes(',') ? ',' : '.',
    formatNumber,
    formatDegrees,
    formatRangeLimit,
    formatTemperatureRange,
    formatDuration,
    formatTemperature: (tempC, decimalCount) =>
      appendUnit(formatDegrees(tempC, decimalCount), temperatureSymbol),
    formatShortTemperature: tempC => t('units.degrees', { value: formatDegrees(tempC) }),
    formatTemperatureDelta: deltaC =>
      appendUnit(formatNumber(convertDeltaFromCelsius(deltaC, tempUnit), 1), temperatureSymbol),
    formatWindSpeed: speedKmh => formatSpeed(speedKmh, windUnit),
    formatRoadSpeed: speedKmh => formatSpeed(speedKmh, getRoadSpeedUnit(windUnit)),
    formatPrecipitation: precipMm => appendUnit(formatNumber(precipMm, 1), t('units.mm')),
    formatPercent: percentage => t('units.percent', { value: formatNumber(percentage) }),
  };
}
