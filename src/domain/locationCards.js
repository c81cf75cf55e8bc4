import { detectHazards } from './hazards';
import { recommendGear } from './recommendation';
import { getOutboundLeg, getPassingTimeMs } from './rideTimes';
import { getRouteFractions, getRouteRole } from './route';
import { readStop } from './stopReading';

/**
 * Returns one card for each of `stops`: its reading (see `readStop`) at the time that the rider
 * passes it, with `role`, `forecast`, `hazards` and `recommendation` (null without a snapshot).
 */
export function buildLocationCards({ stops, gearItems, settings, now }) {
  const leg = getOutboundLeg(settings, now);
  const fractions = getRouteFractions(stops.map(stop => stop.location));

  return stops.map((stop, index) => {
    const reading = readStop(stop, getPassingTimeMs(leg, fractions[index]), now);
    const { snapshot } = reading;
    return {
      ...reading,
      role: getRouteRole(index, stops.length),
      forecast: stop.forecast,
      hazards: snapshot ? detectHazards(snapshot) : [],
      recommendation: snapshot ? recommendGear({ snapshot, gearItems, settings }) : null,
    };
  });
}
