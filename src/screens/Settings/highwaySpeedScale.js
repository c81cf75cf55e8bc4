import { clampToRange } from '../../domain/numbers';
import { HIGHWAY_SPEED_RANGE_KMH } from '../../domain/settings';
import { convertFromKmh, convertToKmh, getRoadSpeedUnit } from '../../domain/units';

const STEPS = { kmh: 5, mph: 1 };

/** Maps the stored speed in km/h to and from a slider in the road speed unit of `windUnit`. */
export function createHighwaySpeedScale(windUnit) {
  const speedUnit = getRoadSpeedUnit(windUnit);

  function toSliderValue(speedKmh) {
    return Math.round(convertFromKmh(speedKmh, speedUnit));
  }

  function toSpeedKmh(sliderValue) {
    // The lowest value, 37 mph, is 59.55 km/h, which `settingsSchema` would reject.
    return clampToRange(convertToKmh(sliderValue, speedUnit), HIGHWAY_SPEED_RANGE_KMH);
  }

  return {
    range: {
      min: toSliderValue(HIGHWAY_SPEED_RANGE_KMH.min),
      max: toSliderValue(HIGHWAY_SPEED_RANGE_KMH.max),
    },
    step: STEPS[speedUnit],
    toSliderValue,
    toSpeedKmh,
  };
}
