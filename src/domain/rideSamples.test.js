import { buildInstant } from '../../test/builders';
import { buildRideInput, formatReading } from '../../test/rideBuilders';
import { readRide } from './rideSamples';

const THREE_STOPS = { Start: {}, Pass: {}, End: {} };
const TWO_STOPS = { Home: {}, Work: {} };

function listReadings(options) {
  return readRide(buildRideInput(options)).map(formatReading);
}

test('without a duration every location is read at the arrival time', () => {
  const readings = listReadings({ forecasts: THREE_STOPS, arrivalTime: buildInstant('10:00') });

  expect(readings).toEqual(['Start 10:00', 'Pass 10:00', 'End 10:00']);
});

test('without an arrival time the ride departs now', () => {
  const readings = listReadings({ forecasts: TWO_STOPS, rideDurationMinutes: 40 });

  expect(readings).toEqual(['Home 06:00', 'Work 06:40']);
});

test('the middle location is read by its share of the distance', () => {
  const input = buildRideInput({ forecasts: THREE_STOPS, rideDurationMinutes: 60 });
  input.stops[1].location.latitude = 46.5;

  expect(readRide(input).map(formatReading)).toEqual(['Start 06:00', 'Pass 06:15', 'End 07:00']);
});

test('identical coordinates put the middle location at half time', () => {
  const input = buildRideInput({ forecasts: THREE_STOPS, rideDurationMinutes: 60 });
  input.stops.forEach(({ location }) => Object.assign(location, { latitude: 47 }));

  expect(formatReading(readRide(input)[1])).toBe('Pass 06:30');
});

test('each full hour in between is read at the nearest location', () => {
  const readings = listReadings({
    forecasts: TWO_STOPS,
    arrivalTime: buildInstant('10:30'),
    rideDurationMinutes: 120,
  });

  expect(readings).toEqual(['Home 08:30', 'Home 09:00', 'Work 10:00', 'Work 10:30']);
});

test('a single location is read from departure to arrival', () => {
  const readings = listReadings({ forecasts: { Home: {} }, rideDurationMinutes: 90 });

  expect(readings).toEqual(['Home 06:00', 'Home 07:00', 'Home 07:30']);
});

test('the return leg visits the locations in reverse', () => {
  const readings = listReadings({
    forecasts: THREE_STOPS,
    rideDurationMinutes: 40,
    returnTime: buildInstant('17:00'),
  });

  expect(readings.slice(3)).toEqual(['End 17:00', 'Pass 17:20', 'Start 17:40']);
});

test('only the return leg remains once a departure now would overlap it', () => {
  const readings = listReadings({
    forecasts: TWO_STOPS,
    now: buildInstant('16:30'),
    rideDurationMinutes: 40,
    returnTime: buildInstant('17:00'),
  });

  expect(readings).toEqual(['Work 17:00', 'Home 17:40']);
});
