import { buildInstant } from '../../test/builders';
import { buildRideInput } from '../../test/rideBuilders';
import { findBetterDeparture } from './betterDeparture';

const WET = { precipProbPct: 70 };
const DRY = { precipProbPct: 5 };

/** The suggestion at 06:00 for a ride at 12:00 to one location. */
function getSuggestion(forecast, options) {
  return findBetterDeparture(
    buildRideInput({
      forecasts: { Pass: forecast },
      arrivalTime: buildInstant('12:00'),
      ...options,
    }),
  );
}

function buildRainyDay(...dryHours) {
  return {
    conditions: WET,
    conditionsByHour: Object.fromEntries(dryHours.map(hour => [hour, DRY])),
  };
}

test('the nearest dry departure is suggested', () => {
  expect(getSuggestion(buildRainyDay(10, 15, 16))).toMatchObject({
    arrivalTime: '2027-05-01T10:00:00.000Z',
    avoidedProblems: ['rain'],
  });
});

test.each([
  [8, undefined],
  [9, '2027-05-01T09:00:00.000Z'],
  [18, '2027-05-01T18:00:00.000Z'],
  [19, undefined],
])('the search reaches 3 hours back and 6 ahead: dry hour %s gives %s', (dryHour, expected) => {
  expect(getSuggestion(buildRainyDay(dryHour))?.arrivalTime).toBe(expected);
});

test('the whole duration must be dry', () => {
  const suggestion = getSuggestion(buildRainyDay(13, 16, 17), { rideDurationMinutes: 60 });

  expect(suggestion.arrivalTime).toBe('2027-05-01T17:00:00.000Z');
});

test('a departure in the past is not suggested', () => {
  expect(getSuggestion(buildRainyDay(10), { now: buildInstant('10:05') })).toBeNull();
});

test('a ride that departs now is moved to a full hour', () => {
  const options = { arrivalTime: null, now: buildInstant('06:20') };

  expect(getSuggestion(buildRainyDay(9), options).arrivalTime).toBe('2027-05-01T09:00:00.000Z');
});

test('an arrival after the return time is not suggested', () => {
  expect(getSuggestion(buildRainyDay(16), { returnTime: buildInstant('15:00') })).toBeNull();
});

test('a departure that adds a hazard is not suggested', () => {
  const forecast = { conditions: WET, conditionsByHour: { 18: { ...DRY, isDay: false } } };

  expect(getSuggestion(forecast)).toBeNull();
});

test('a departure that avoids a hazard is suggested', () => {
  expect(getSuggestion({ conditionsByHour: { 12: { tempC: 2 } } }).avoidedProblems).toEqual([
    'ice',
  ]);
});

test('the departure that avoids the most problems wins', () => {
  const forecast = {
    conditions: { ...WET, tempC: 2, isDay: false },
    conditionsByHour: { 13: DRY, 16: { ...DRY, tempC: 8 } },
  };

  expect(getSuggestion(forecast).avoidedProblems).toEqual(['rain', 'ice']);
});

test('gusts that are no longer severe count as an improvement', () => {
  const forecast = { conditions: { gustKmh: 60 }, conditionsByHour: { 12: { gustKmh: 90 } } };

  expect(getSuggestion(forecast).avoidedProblems).toEqual(['severeGusts']);
});

test('a probability just below the threshold is not clearly better', () => {
  const forecast = {
    conditions: { precipProbPct: 35 },
    conditionsByHour: { 12: { precipProbPct: 45 } },
  };

  expect(getSuggestion(forecast)).toBeNull();
});

test('hours without data do not count as dry', () => {
  expect(getSuggestion({ conditions: WET, hourCount: 13 })).toBeNull();
});

test('nothing is suggested while a location has no forecast', () => {
  const forecasts = { Start: buildRainyDay(13), End: 'error' };

  expect(getSuggestion(null, { forecasts })).toBeNull();
});

test('nothing is suggested for a ride without rain or hazards', () => {
  expect(getSuggestion({})).toBeNull();
});
