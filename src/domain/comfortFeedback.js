import { GEAR_RANGE_C, getLowestCoveredC } from './gear';
import { needsLiner } from './gearFit';
import { clampToRange, roundTo } from './numbers';
import { convertFromCelsius, convertToCelsius } from './units';

/** The least distance between the reported temperature and the corrected limit. */
const MARGIN_C = 1;
/** The width of a range whose corrected limit has passed its opposite limit. */
const SHIFTED_RANGE_WIDTH_C = 5;

/** Applies `round` in `tempUnit`, so that the rider sees a whole number. */
function roundToWholeDegree(tempC, round, tempUnit) {
  // `roundTo` removes floating-point error, which `round` would turn into a whole degree.
  const degrees = roundTo(convertFromCelsius(tempC, tempUnit), 2);
  return convertToCelsius(round(degrees), tempUnit);
}

function clampToGearRange(tempC) {
  return clampToRange(roundTo(tempC, 2), GEAR_RANGE_C);
}

function createProposal(outcome, range) {
  const isValid = range.minC >= GEAR_RANGE_C.min && range.minC < range.maxC;
  return isValid ? { outcome, range } : { outcome: 'beyondLimits', range: null };
}

function proposeAfterCold(item, ridingC, tempUnit) {
  if (ridingC < getLowestCoveredC(item)) {
    return { outcome: 'alreadyBelowRange', range: null };
  }
  const wasLinerWorn = needsLiner(item, ridingC);
  const comfortableC = roundToWholeDegree(ridingC + MARGIN_C, Math.ceil, tempUnit);
  const minC = wasLinerWorn ? roundTo(comfortableC + item.linerExtendC, 2) : comfortableC;
  const maxC = minC < item.maxC ? item.maxC : clampToGearRange(minC + SHIFTED_RANGE_WIDTH_C);
  return createProposal(wasLinerWorn ? 'coldWithLiner' : 'cold', { minC, maxC });
}

function proposeAfterHot(item, ridingC, tempUnit) {
  if (ridingC > item.maxC) {
    return { outcome: 'alreadyAboveRange', range: null };
  }
  if (needsLiner(item, ridingC)) {
    const minC = roundToWholeDegree(ridingC, Math.floor, tempUnit);
    return createProposal('hotWithLiner', { minC, maxC: item.maxC });
  }
  const maxC = roundToWholeDegree(ridingC - MARGIN_C, Math.floor, tempUnit);
  const minC = item.minC < maxC ? item.minC : clampToGearRange(maxC - SHIFTED_RANGE_WIDTH_C);
  return createProposal('hot', { minC, maxC });
}

/**
 * Proposes a range for `item` after a ride on which the `sensation` was `cold` or `hot`.
 * Returns `{ outcome, range, ridingC }`, where `range` is null if there is nothing to correct.
 * The liner adds the same warmth whatever the range, so `linerExtendC` never changes.
 */
export function proposeRangeCorrection({ item, sensation, ridingSpan, tempUnit }) {
  const { coldestC, warmestC } = ridingSpan;
  return sensation === 'cold'
    ? { ...proposeAfterCold(item, coldestC, tempUnit), ridingC: coldestC }
    : { ...proposeAfterHot(item, warmestC, tempUnit), ridingC: warmestC };
}
