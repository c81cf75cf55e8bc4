import { findMaxBy, findMinBy } from './collections';
import { getExposure } from './exposure';
import { detectHazards } from './hazards';
import { getOutboundLeg, getPassingTimeMs, getReturnLeg } from './rideTimes';
import { getRouteFractions } from './route';
import { readStop } from './stopReading';
import { HOUR_MS } from './time';

function listFullHoursWithin({ departureMs, arrivalMs }) {
  const fullHoursMs = [];
  const firstHourMs = Math.floor(departureMs / HOUR_MS + 1) * HOUR_MS;
  for (let hourMs = firstHourMs; hourMs < arrivalMs; hourMs += HOUR_MS) {
    fullHoursMs.push(hourMs);
  }
  return fullHoursMs;
}

/** Returns `{ stop, timeMs }` for each of `stops`: the time at which the rider passes it. */
export function listStopVisits(stops, leg) {
  const fractions = getRouteFractions(stops.map(stop => stop.location));
  return stops.map((stop, index) => ({
    stop,
    timeMs: getPassingTimeMs(leg, fractions[index]),
  }));
}

/** Reads each stop as the rider passes it, and the nearest stop at each full hour in between. */
export function readLeg(stops, leg, now) {
  const stopVisits = listStopVisits(stops, leg);
  // The departure is listed for a single location, whose only visit is the arrival.
  const hourlyVisits = [leg.departureMs, ...listFullHoursWithin(leg)]
    .filter(timeMs => stopVisits.every(visit => visit.timeMs !== timeMs))
    .map(timeMs => {
      const nearestVisit = findMinBy(stopVisits, visit => Math.abs(visit.timeMs - timeMs));
      return { stop: nearestVisit.stop, timeMs };
    });

  return [...stopVisits, ...hourlyVisits]
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ stop, timeMs }) => readStop(stop, timeMs, now));
}

/** Returns the readings (see `readStop`) of the ride there and back, in riding order. */
export function readRide({ stops, settings, now }) {
  if (stops.length === 0) {
    return [];
  }
  const outboundLeg = getOutboundLeg(settings, now);
  const returnLeg = getReturnLeg(settings);
  if (returnLeg === null) {
    return readLeg(stops, outboundLeg, now);
  }
  const returnReadings = readLeg([...stops].reverse(), returnLeg, now);
  // As time passes, a leg that departs now stops fitting before the return leg.
  const hasOutboundLeg = outboundLeg.arrivalMs < returnLeg.departureMs;
  return hasOutboundLeg ? [...readLeg(stops, outboundLeg, now), ...returnReadings] : returnReadings;
}

/** A sample is a reading that has a snapshot, extended with its exposure and its hazards. */
export function toSamples(readings, settings) {
  return readings
    .filter(reading => reading.snapshot !== null)
    .map(reading => ({
      hazards: detectHazards(reading.snapshot),
      ...getExposure(reading.snapshot, settings),
      ...reading,
    }));
}

export function findColdestSample(samples) {
  return findMinBy(samples, sample => sample.effectiveC);
}

export function findWarmestSample(samples) {
  return findMaxBy(samples, sample => sample.effectiveC);
}

export function getRidingSpan(samples) {
  return {
    coldestC: findColdestSample(samples).effectiveC,
    warmestC: findWarmestSample(samples).effectiveC,
  };
}
