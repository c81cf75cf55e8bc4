import { buildInstant } from '../../test/builders';
import { buildConstantWeather, buildRideInput, formatReading } from '../../test/rideBuilders';
import { planRide } from './ridePlan';

const RAIN = { precipProbPct: 80, precipMm: 2 };

function getPlan(options) {
  return planRide(buildRideInput(options));
}

function getVerdict(options) {
  const { type, sample, effectiveC } = getPlan(options).weather.verdict;
  return [type, effectiveC, formatReading(sample)];
}

describe('the verdict', () => {
  test('names the coldest sample of a cool, dry ride', () => {
    const forecasts = { Start: buildConstantWeather(12), Pass: buildConstantWeather(4) };

    expect(getVerdict({ forecasts })).toEqual(['temperature', 4, 'Pass 06:00']);
  });

  test('names the warmest sample of a hot ride', () => {
    const forecasts = { Coast: buildConstantWeather(22), Desert: buildConstantWeather(38) };

    expect(getVerdict({ forecasts })).toEqual(['temperature', 38, 'Desert 06:00']);
  });

  test('names a wet pass between a dry start and destination', () => {
    const forecasts = { Start: {}, Pass: buildConstantWeather(4, RAIN), End: {} };

    expect(getVerdict({ forecasts })).toEqual(['temperatureAndRain', 4, 'Pass 06:00']);
  });

  test('keeps the coldest temperature when the rain is elsewhere', () => {
    const forecasts = { Start: buildConstantWeather(2), End: buildConstantWeather(14, RAIN) };

    expect(getVerdict({ forecasts })).toEqual(['rain', 2, 'End 06:00']);
  });

  test('includes a shower between two stops', () => {
    const forecasts = { Start: { conditionsByHour: { 7: RAIN } }, End: {} };

    expect(getVerdict({ forecasts, rideDurationMinutes: 180 })).toEqual([
      'rain',
      15,
      'Start 07:00',
    ]);
  });

  test('puts a severe hazard before rain and cold', () => {
    const forecasts = {
      Start: buildConstantWeather(2, RAIN),
      End: buildConstantWeather(18, { weatherCode: 95 }),
    };

    expect(getVerdict({ forecasts })).toEqual(['thunderstorm', 18, 'End 06:00']);
  });
});

test('a ride across midnight and a time zone reads each location at the right instant', () => {
  // Each forecast starts at local midnight. Lisbon is UTC+1 and Madrid UTC+2.
  const { weather } = getPlan({
    forecasts: {
      Lisbon: { startTime: '2027-04-30T23:00Z', conditionsByHour: { 23: { feelsLikeC: 19 } } },
      Madrid: { startTime: '2027-04-30T22:00Z', conditionsByHour: { 29: { feelsLikeC: 6 } } },
    },
    arrivalTime: '2027-05-02T03:00:00.000Z',
    rideDurationMinutes: 300,
  });

  expect(weather.ridingSpan).toEqual({ coldestC: 6, warmestC: 19 });
});

test('the span includes the return leg', () => {
  const { weather } = getPlan({
    forecasts: { Work: { conditionsByHour: { 8: { feelsLikeC: 4 }, 17: { feelsLikeC: 18 } } } },
    arrivalTime: buildInstant('08:00'),
    returnTime: buildInstant('17:00'),
  });

  expect(weather.ridingSpan).toEqual({ coldestC: 4, warmestC: 18 });
});

test('a gust hazard names the sample with the strongest gusts', () => {
  const { weather } = getPlan({
    forecasts: { Start: { conditions: { gustKmh: 56 } }, Pass: { conditions: { gustKmh: 70 } } },
  });

  expect(weather.hazards).toMatchObject([
    { type: 'gusts', sample: { location: { name: 'Pass' } } },
  ]);
});

describe('missing data', () => {
  test.each([
    ['error', 'error'],
    ['loading', 'loading'],
    ['outOfRange', { hourCount: 8 }],
  ])('a location with the status %s makes the plan incomplete', (status, forecast) => {
    const plan = getPlan({
      forecasts: { Start: {}, Pass: forecast },
      arrivalTime: buildInstant('10:00'),
    });

    expect(plan).toMatchObject({
      isComplete: false,
      dataProblems: [{ status, locations: [{ name: 'Pass' }] }],
    });
  });

  test('the other locations are still planned when one fails', () => {
    const { weather } = getPlan({ forecasts: { Start: buildConstantWeather(9), Pass: 'error' } });

    expect(weather.ridingSpan).toEqual({ coldestC: 9, warmestC: 9 });
  });

  test('there is no weather and no outfit when every location fails', () => {
    expect(getPlan({ forecasts: { Start: 'error' } })).toMatchObject({
      weather: null,
      outfit: null,
    });
  });
});
