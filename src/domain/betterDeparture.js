import { findMaxBy } from './collections';
import { RAINY_PRECIP_MM } from './exposure';
import { HAZARD_TYPES } from './hazards';
import { readLeg, toSamples } from './rideSamples';
import { getOutboundLeg, validateRideTimes } from './rideTimes';
import { getPeakRain } from './rideWeather';
import { HOUR_MS, toIsoString } from './time';

// Smallest first, so the nearest of equally good departures wins.
const SHIFTS_HOURS = [1, -1, 2, -2, 3, -3, 4, 5, 6];
const MIN_PROBABILITY_DROP_PCT = 20;
const PROBLEM_TYPES = ['rain', ...HAZARD_TYPES];

/** Returns `{ departureMs, problems, peakRain }`, or null if a reading of `leg` has no data. */
function assessLeg(leg, { stops, settings, now }) {
  const readings = readLeg(stops, leg, now);
  const samples = toSamples(readings, settings);
  if (samples.length < readings.length) {
    return null;
  }
  const problems = new Set(
    samples.flatMap(sample => (sample.rainy ? ['rain', ...sample.hazards] : sample.hazards)),
  );
  return { departureMs: leg.departureMs, problems, peakRain: getPeakRain(samples) };
}

function addsProblem(planned, shifted) {
  // Gusts that are no longer severe are an improvement, not a new hazard.
  const isDowngrade = type => type === 'gusts' && planned.problems.has('severeGusts');
  return [...shifted.problems].some(type => !planned.problems.has(type) && !isDowngrade(type));
}

/** A probability that merely slips below the rain threshold is not a clear improvement. */
function isClearlyDrier(plannedRain, shiftedRain) {
  const probabilityDropPct = plannedRain.precipProbPct - (shiftedRain.precipProbPct ?? 100);
  return plannedRain.precipMm >= RAINY_PRECIP_MM || probabilityDropPct >= MIN_PROBABILITY_DROP_PCT;
}

function listAvoidedProblems(planned, shifted) {
  return PROBLEM_TYPES.filter(
    type => planned.problems.has(type) && !shifted.problems.has(type),
  ).filter(type => type !== 'rain' || isClearlyDrier(planned.peakRain, shifted.peakRain));
}

/** Returns the suggestion to ride `leg` instead of the `planned` leg, or null if it is no better. */
function buildSuggestion(leg, planned, input) {
  const arrivalTime = toIsoString(leg.arrivalMs);
  const isPossible = validateRideTimes({ ...input.settings, arrivalTime }, input.now) === null;
  const shifted = isPossible ? assessLeg(leg, input) : null;
  if (shifted === null || addsProblem(planned, shifted)) {
    return null;
  }
  const avoidedProblems = listAvoidedProblems(planned, shifted);
  return avoidedProblems.length > 0 ? { arrivalTime, avoidedProblems, planned, shifted } : null;
}

/**
 * Searches the cached forecasts for a departure that avoids rain or a hazard and adds neither.
 * Returns `{ arrivalTime, avoidedProblems, planned, shifted }` (see `assessLeg`), or null.
 */
export function findBetterDeparture(input) {
  const { stops, settings, now } = input;
  const leg = getOutboundLeg(settings, now);
  const planned = stops.length > 0 ? assessLeg(leg, input) : null;
  if (planned === null || planned.problems.size === 0) {
    return null;
  }
  // From "Now", suggest full hours, so that the suggestion does not change every minute.
  const alignmentMs = settings.arrivalTime === null ? leg.departureMs % HOUR_MS : 0;

  const suggestions = [];
  for (const shiftHours of SHIFTS_HOURS) {
    const shiftMs = shiftHours * HOUR_MS - alignmentMs;
    const shiftedLeg = {
      departureMs: leg.departureMs + shiftMs,
      arrivalMs: leg.arrivalMs + shiftMs,
    };
    const suggestion = buildSuggestion(shiftedLeg, planned, input);
    if (suggestion?.avoidedProblems.length === planned.problems.size) {
      return suggestion;
    }
    if (suggestion !== null) {
      suggestions.push(suggestion);
    }
  }
  return findMaxBy(suggestions, suggestion => suggestion.avoidedProblems.length) ?? null;
}
