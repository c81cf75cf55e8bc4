import { buildInstant, buildSettings, NOW } from '../../test/builders';
import { findExpiredRideTimes, validateRideTimes } from './rideTimes';

test.each([
  [{}, null],
  [{ arrivalTime: buildInstant('06:01') }, null],
  [{ arrivalTime: buildInstant('06:00') }, 'arrivalInPast'],
  [{ arrivalTime: '2027-05-08T06:00:00.000Z' }, null],
  [{ arrivalTime: '2027-05-08T06:01:00.000Z' }, 'arrivalTooFarAhead'],
  [{ arrivalTime: buildInstant('07:00'), rideDurationMinutes: 60 }, null],
  [{ arrivalTime: buildInstant('07:00'), rideDurationMinutes: 70 }, 'departureInPast'],
  [{ rideDurationMinutes: 120, returnTime: buildInstant('08:00') }, 'returnBeforeArrival'],
  [{ returnTime: '2027-05-08T06:01:00.000Z' }, 'returnTooFarAhead'],
])('at 06:00 the error code of %j is %s', (rideTimes, expected) => {
  expect(validateRideTimes(buildSettings(rideTimes), NOW)).toBe(expected);
});

test.each([
  ['08:59', []],
  ['09:00', ['arrivalTime']],
  ['17:30', ['arrivalTime']],
  ['18:00', ['arrivalTime', 'returnTime']],
])('at %s the expired times of a commute are %j', (time, expected) => {
  const rideTimes = {
    arrivalTime: buildInstant('09:00'),
    rideDurationMinutes: 60,
    returnTime: buildInstant('17:00'),
  };

  expect(findExpiredRideTimes(rideTimes, buildInstant(time))).toEqual(expected);
});
