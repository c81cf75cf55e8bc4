import { findMaxBy } from './collections';
import { HAZARD_TYPES, SEVERE_HAZARD_TYPES } from './hazards';
import { findColdestSample, findWarmestSample, getRidingSpan } from './rideSamples';

const COMFORTABLE_EFFECTIVE_C = 20;

/** Returns `{ type, sample }` for each hazard: the strongest gusts, else the first occurrence. */
function listHazards(samples) {
  return HAZARD_TYPES.flatMap(type => {
    const affectedSamples = samples.filter(sample => sample.hazards.includes(type));
    const isGustHazard = type === 'gusts' || type === 'severeGusts';
    const sample = isGustHazard
      ? findMaxBy(affectedSamples, ({ snapshot }) => snapshot.gustKmh)
      : affectedSamples[0];
    return sample ? [{ type, sample }] : [];
  });
}

/**
 * Returns `{ type, sample, effectiveC }`. The worst sample is the one with a severe hazard, then
 * with rain, then with the least comfortable temperature. `effectiveC` is what to dress for.
 */
function getVerdict(samples, hazards) {
  const severeHazard = hazards.find(({ type }) => SEVERE_HAZARD_TYPES.includes(type));
  if (severeHazard) {
    return { ...severeHazard, effectiveC: severeHazard.sample.effectiveC };
  }
  const coldestSample = findColdestSample(samples);
  const extremeSample = findMaxBy([coldestSample, findWarmestSample(samples)], sample =>
    Math.abs(sample.effectiveC - COMFORTABLE_EFFECTIVE_C),
  );
  const { effectiveC } = extremeSample;
  if (extremeSample.rainy) {
    return { type: 'temperatureAndRain', sample: extremeSample, effectiveC };
  }
  const rainySamples = samples.filter(sample => sample.rainy);
  const wettestSample = findMaxBy(rainySamples, ({ snapshot }) => snapshot.precipMm);
  return wettestSample
    ? { type: 'rain', sample: wettestSample, effectiveC }
    : { type: 'temperature', sample: extremeSample, effectiveC };
}

/** `precipProbPct` is null if no sample has a probability. */
export function getPeakRain(samples) {
  const snapshots = samples.map(sample => sample.snapshot);
  return {
    precipMm: findMaxBy(snapshots, snapshot => snapshot.precipMm).precipMm,
    precipProbPct: findMaxBy(snapshots, snapshot => snapshot.precipProbPct ?? -1).precipProbPct,
  };
}

/** Summarizes the weather of `samples`, which must not be empty. */
export function summarizeWeather(samples) {
  const hazards = listHazards(samples);
  return {
    verdict: getVerdict(samples, hazards),
    ridingSpan: getRidingSpan(samples),
    peakRain: getPeakRain(samples),
    rainy: samples.some(sample => sample.rainy),
    hazards,
  };
}
