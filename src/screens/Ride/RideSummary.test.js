import { screen } from '@testing-library/react-native';

import { buildGearItem, buildLocalInstant } from '../../../test/builders';
import { pressButton, pressElement } from '../../../test/renderApp';
import { buildConstantWeather } from '../../../test/rideBuilders';
import { failRequest, getSummary, renderRide, stallRequest } from '../../../test/rideScreenDriver';

const jacket = buildGearItem({ minC: 10, maxC: 22, hasLiner: true, linerExtendC: 8 });
const jeans = buildGearItem({ name: 'Jeans', category: 'pants', minC: 10 });
const rainSuit = buildGearItem({
  name: 'Oversuit',
  category: 'rainsuit',
  minC: 0,
  water: 'waterproof',
});

describe('a ride over a cold, wet pass', () => {
  const forecasts = {
    Innsbruck: {},
    Brenner: buildConstantWeather(4, { precipProbPct: 70, gustKmh: 62 }),
  };

  test('has a verdict that names the pass', async () => {
    await renderRide({ forecasts });

    expect(screen.getByText('Dress for 4 °C and rain at Brenner right now')).toBeOnTheScreen();
  });

  test('shows the coldest and warmest temperature and the rain chance', async () => {
    await renderRide({ forecasts });

    for (const text of ['4.0', '15.0', '70']) {
      expect(getSummary().getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows its hazards', async () => {
    await renderRide({ forecasts });

    expect(getSummary().getByRole('button', { name: 'Gusts 62 km/h' })).toBeOnTheScreen();
  });

  test('says what to wear and what to pack', async () => {
    await renderRide({ forecasts, gear: [jacket, rainSuit] });

    expect(screen.getByRole('button', { name: 'Wear Touring jacket' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pack Oversuit' })).toBeOnTheScreen();
  });

  test('says where to change', async () => {
    await renderRide({ forecasts, gear: [jacket] });

    expect(screen.getByText('At Brenner')).toBeOnTheScreen();
    expect(screen.getByText('Put the liner in Touring jacket')).toBeOnTheScreen();
  });

  test('says where and by how much an item falls short', async () => {
    await renderRide({ forecasts, gear: [jeans] });

    expect(screen.getByText('Too cold for your gear at Brenner')).toBeOnTheScreen();
    expect(screen.getByText('by 6 °C')).toBeOnTheScreen();
  });

  test('names what is not protected from the rain', async () => {
    await renderRide({ forecasts, gear: [jacket, jeans] });

    expect(
      screen.getByText('Not protected from the rain: Touring jacket, Jeans'),
    ).toBeOnTheScreen();
  });
});

test('a ride at one temperature shows it once', async () => {
  await renderRide();

  expect(getSummary().getAllByText('15.0')).toHaveLength(1);
});

describe('pressing an item', () => {
  test('says why it was chosen', async () => {
    await renderRide({ gear: [jeans] });

    await pressButton('Wear Jeans');

    expect(screen.getByText('Good for 10–25 °C, which covers the whole ride.')).toBeOnTheScreen();
  });

  test('links to its detail with comfort feedback', async () => {
    await renderRide({ gear: [jeans] });

    await pressButton('Wear Jeans');
    await pressButton('View item');

    expect(screen.getByRole('button', { name: 'I was cold' })).toBeOnTheScreen();
  });
});

describe('missing data', () => {
  test.each([
    ['Weather unknown: Brenner', failRequest],
    ['Still loading: Brenner', stallRequest],
    ['No forecast for that time: Brenner', { current: null, hourCount: 2 }],
  ])('is reported as "%s"', async (expectedText, forecast) => {
    await renderRide({ forecasts: { Innsbruck: {}, Brenner: forecast } });

    expect(getSummary().getByText(expectedText)).toBeOnTheScreen();
  });

  test('hides the low rain chance of the remaining locations', async () => {
    await renderRide({ forecasts: { Innsbruck: {}, Brenner: failRequest } });

    expect(getSummary().getByText('?')).toBeOnTheScreen();
    expect(getSummary().queryByText('10')).toBeNull();
  });
});

describe('a better departure', () => {
  const options = {
    forecasts: { Innsbruck: { conditionsByHour: { 12: { precipProbPct: 70 } } } },
    settings: { arrivalTime: buildLocalInstant('12:00') },
  };

  test('is applied from the summary with one press', async () => {
    await renderRide(options);

    await pressButton('Drier if you leave at 13:00');

    expect(screen.getByRole('button', { name: 'Arrive 13:00' })).toBeOnTheScreen();
  });

  test('is applied from the time sheet with one press', async () => {
    await renderRide(options);
    await pressButton('Arrive 12:00');

    const [sheetSuggestion] = screen.getAllByRole('button', { name: 'Rain 10% instead of 70%' });
    await pressElement(sheetSuggestion);

    expect(screen.queryByText('When do you ride?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Arrive 13:00' })).toBeOnTheScreen();
  });
});

test.each(['{{count}}', '{{time}}', '$t(ride.now)', '<b>&', '🏍️'])(
  'the location name %s appears in the verdict as typed',
  async name => {
    await renderRide({ forecasts: { [name]: {} } });

    expect(screen.getByText(`Dress for 15 °C at ${name} right now`)).toBeOnTheScreen();
  },
);
