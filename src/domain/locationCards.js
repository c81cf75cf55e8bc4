import { needsLiner } from './gearFit';
import { getHourlySeries } from './hourlySeries';
import { recommendGear } from './recommendation';
import { listStopVisits, toSamples } from './rideSamples';
import { getOutboundLeg } from './rideTimes';
import { getRouteRole } from './route';
import { readStop } from './stopReading';

/** Resolves the ids of a recommendation to the rows that a card lists. */
function listGearRows({ picks, alternatives, missingCategories, effectiveC }, gearItems) {
  const findItem = gearId => gearItems.find(item => item.id === gearId);

  return {
    picks: Object.values(picks).map(({ gearId, useLiner }) => ({
      item: findItem(gearId),
      useLiner,
    })),
    alternatives: Object.values(alternatives)
      .flat()
      .map(findItem)
      .map(item => {
        const isOutOfRange = missingCategories.includes(item.category);
        return { item, isOutOfRange, useLiner: !isOutOfRange && needsLiner(item, effectiveC) };
      }),
    missingClothing: missingCategories.filter(category => category !== 'rainsuit'),
    lacksRainGear: missingCategories.includes('rainsuit'),
  };
}

function describeSample(sample, { forecast, gearItems, settings }) {
  const recommendation = recommendGear({ snapshot: sample.snapshot, gearItems, settings });
  return {
    sample,
    settings,
    hazards: sample.hazards.map(type => ({ type, sample })),
    hourlySeries: getHourlySeries(forecast, sample.timeMs, settings),
    gear: gearItems.length > 0 ? listGearRows(recommendation, gearItems) : null,
  };
}

/**
 * Returns one card for each of `stops`: its reading (see `readStop`) at the time that the rider
 * passes it, its `role` and `timeZone` and, if it has data, the result of `describeSample`.
 */
export function buildLocationCards({ stops, gearItems, settings, now }) {
  const visits = listStopVisits(stops, getOutboundLeg(settings, now));

  return visits.map(({ stop, timeMs }, index) => {
    const { forecast } = stop;
    const reading = readStop(stop, timeMs, now);
    const [sample] = toSamples([reading], settings);
    return {
      role: getRouteRole(index, stops.length),
      timeZone: forecast?.timeZone ?? null,
      ...reading,
      ...(sample && describeSample(sample, { forecast, gearItems, settings })),
    };
  });
}
