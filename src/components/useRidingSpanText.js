import { useFormatters } from '../i18n/useFormatters';

/** A ride's riding temperatures as a range, or as one temperature if they are equal. */
export function useRidingSpanText({ coldestC, warmestC }) {
  const { formatTemperature, formatTemperatureRange } = useFormatters();

  return coldestC === warmestC
    ? formatTemperature(coldestC, 1)
    : formatTemperatureRange({ minC: coldestC, maxC: warmestC });
}
