// `rideTimes` is the part of the settings that says when the ride takes place:
// `{ arrivalTime, rideDurationMinutes, returnTime }`. Each value may be null.
import { DAY_MS, MINUTE_MS } from './time';

export const MAX_DAYS_AHEAD = 7;

function getDurationMs({ rideDurationMinutes }) {
  return (rideDurationMinutes ?? 0) * MINUTE_MS;
}

/** Returns `{ departureMs, arrivalMs }`. Without an `arrivalTime` the leg departs at `now`. */
export function getOutboundLeg(rideTimes, now) {
  const durationMs = getDurationMs(rideTimes);
  const departureMs =
    rideTimes.arrivalTime === null
      ? Date.parse(now)
      : Date.parse(rideTimes.arrivalTime) - durationMs;
  return { departureMs, arrivalMs: departureMs + durationMs };
}

/** Returns `{ departureMs, arrivalMs }`, or null without a `returnTime`. */
export function getReturnLeg(rideTimes) {
  if (rideTimes.returnTime === null) {
    return null;
  }
  const departureMs = Date.parse(rideTimes.returnTime);
  return { departureMs, arrivalMs: departureMs + getDurationMs(rideTimes) };
}

/** The instant at which the rider has covered `fraction` of `leg`, in whole elapsed minutes. */
export function getPassingTimeMs({ departureMs, arrivalMs }, fraction) {
  return departureMs + Math.round(((arrivalMs - departureMs) * fraction) / MINUTE_MS) * MINUTE_MS;
}

/** Returns the error code of the first impossible time, or null if `rideTimes` is valid. */
export function validateRideTimes(rideTimes, now) {
  const nowMs = Date.parse(now);
  const latestMs = nowMs + MAX_DAYS_AHEAD * DAY_MS;
  const outboundLeg = getOutboundLeg(rideTimes, now);
  const returnLeg = getReturnLeg(rideTimes);

  if (rideTimes.arrivalTime !== null && outboundLeg.arrivalMs <= nowMs) {
    return 'arrivalInPast';
  }
  if (outboundLeg.arrivalMs > latestMs) {
    return 'arrivalTooFarAhead';
  }
  if (outboundLeg.departureMs < nowMs) {
    return 'departureInPast';
  }
  if (returnLeg !== null && returnLeg.departureMs <= outboundLeg.arrivalMs) {
    return 'returnBeforeArrival';
  }
  if (returnLeg !== null && returnLeg.departureMs > latestMs) {
    return 'returnTooFarAhead';
  }
  return null;
}

/** Returns the names of the settings whose leg has ended at `now`. */
export function findExpiredRideTimes(rideTimes, now) {
  const legsBySetting = {
    arrivalTime: getOutboundLeg(rideTimes, now),
    returnTime: getReturnLeg(rideTimes),
  };
  return Object.keys(legsBySetting).filter(
    name => rideTimes[name] !== null && legsBySetting[name].arrivalMs <= Date.parse(now),
  );
}
