// Calendar arithmetic in the device's zone. Each function returns an ISO instant.
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';

import { getOutboundLeg } from '../../../domain/rideTimes';

const INITIAL_ARRIVAL_DELAY_HOURS = 2;
const INITIAL_STAY_HOURS = 6;

function getFullHourAfterArrival(rideTimes, now, hourCount) {
  const { arrivalMs } = getOutboundLeg(rideTimes, now);
  return startOfHour(addHours(arrivalMs, hourCount)).toISOString();
}

export function getInitialArrivalTime(rideTimes, now) {
  return getFullHourAfterArrival(rideTimes, now, INITIAL_ARRIVAL_DELAY_HOURS);
}

export function getInitialReturnTime(rideTimes, now) {
  return getFullHourAfterArrival(rideTimes, now, INITIAL_STAY_HOURS);
}

/** Combines the calendar day of the instant `day` with the clock time of the instant `time`. */
export function combineDayAndTime(day, time) {
  const timeDate = new Date(time);
  return set(day, { hours: timeDate.getHours(), minutes: timeDate.getMinutes() }).toISOString();
}
