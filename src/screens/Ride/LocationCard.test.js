import { fireEvent, screen } from '@testing-library/react-native';

import { buildGearItem } from '../../../test/builders';
import { pressButton, pressElement } from '../../../test/renderApp';
import { getCard, getCardSection, renderRide } from '../../../test/rideScreenDriver';

const rainSuit = buildGearItem({ name: 'Oversuit', category: 'rainsuit', water: 'waterproof' });

function renderCard(conditions, gear) {
  return renderRide({ forecasts: { Innsbruck: { conditions } }, gear });
}

describe('weather', () => {
  test('a card shows every forecast value', async () => {
    await renderCard({
      tempC: 12,
      feelsLikeC: 10,
      precipMm: 1.2,
      precipProbPct: 70,
      weatherCode: 61,
    });

    const expectedTexts = ['10.0 °C', '12 °C', 'Feels like 10 °C', '70%', '1.2 mm', '10 km/h'];
    for (const text of [...expectedTexts, 'Gusts 25 km/h', 'Light rain']) {
      expect(getCard().getByText(text)).toBeOnTheScreen();
    }
  });

  test('a null probability shows the amount and no percentage', async () => {
    await renderCard({ precipProbPct: null, precipMm: 0.3 });

    expect(getCard().getByText('0.3 mm')).toBeOnTheScreen();
    expect(getCard().queryByText(/%|NaN/)).toBeNull();
  });

  test('a location in another zone also shows its local time', async () => {
    await renderRide({
      now: '2027-05-01T20:00:00.000Z',
      forecasts: { Innsbruck: { timeZone: 'Pacific/Marquesas' } },
    });

    expect(getCard().getByText('10:30 local time')).toBeOnTheScreen();
  });

  test('pressing a hazard explains it', async () => {
    await renderCard({ isDay: false });

    await pressElement(getCard().getByRole('button', { name: 'Darkness' }));

    expect(screen.getByText('It will be dark. Take a clear visor.')).toBeOnTheScreen();
  });
});

describe('hourly chart', () => {
  const forecasts = {
    Innsbruck: { conditionsByHour: { 9: { feelsLikeC: 7, precipProbPct: 80 } } },
  };

  test('each hour has a text equivalent', async () => {
    await renderRide({ forecasts });

    expect(screen.getByRole('img', { name: '09:00: 7.0 °C, rain 80%' })).toBeOnTheScreen();
  });

  test('a touch reads out the hour under the finger', async () => {
    await renderRide({ forecasts });
    const chart = screen.getByTestId('hourly-chart');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 120 } } });

    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 85 } });

    expect(screen.getByText('09:00: 7.0 °C, rain 80%')).toBeOnTheScreen();
  });
});

describe('gear', () => {
  test('acceptance 6: a jacket is picked with its liner below its minimum', async () => {
    const jacket = buildGearItem({ minC: 10, maxC: 20, hasLiner: true, linerExtendC: 6 });

    await renderCard({ feelsLikeC: 6.5 }, [jacket]);

    const row = getCardSection('Recommended').getByRole('button', { name: 'Touring jacket' });
    expect(row).toHaveTextContent(/Use liner/);
  });

  test('acceptance 7: the rain suit is added to a jacket that is not waterproof', async () => {
    await renderCard({ precipProbPct: 70 }, [buildGearItem(), rainSuit]);

    const row = getCardSection('Recommended').getByRole('button', { name: 'Oversuit' });
    expect(row).toHaveTextContent(/For rain/);
  });

  test('rain without a fitting rain suit gives a warning', async () => {
    await renderCard({ precipProbPct: 70 }, [buildGearItem()]);

    expect(getCard().getByText('No waterproof gear fits')).toBeOnTheScreen();
  });

  test('the nearest item of a category without a fit is an out-of-range alternative', async () => {
    await renderCard({ feelsLikeC: 30 }, [buildGearItem()]);

    const row = getCardSection('Alternatives').getByRole('button', { name: 'Touring jacket' });
    expect(row).toHaveTextContent(/Out of range/);
  });

  test('categories without a saved item share one row', async () => {
    await renderCard({}, [buildGearItem()]);

    expect(getCard().getAllByText('Nothing suitable saved')).toHaveLength(1);
    expect(
      getCard().getByText('Pants, Gloves, Base layer, Mid layer, Boots, Neck'),
    ).toBeOnTheScreen();
  });

  test('alternatives beyond the first three show on request', async () => {
    const gear = ['jacket', 'pants'].flatMap(category =>
      [1, 2, 3].map(number => buildGearItem({ name: `${category} ${number}`, category })),
    );
    await renderCard({}, gear);

    await pressButton('Show 1 more alternative');

    expect(getCardSection('Alternatives').getByText('pants 3')).toBeOnTheScreen();
  });

  test('a row opens the gear', async () => {
    await renderCard({}, [buildGearItem({ notes: 'Open the vents' })]);

    await pressElement(getCard().getByRole('button', { name: 'Touring jacket' }));

    expect(screen.getByText('Open the vents')).toBeOnTheScreen();
  });
});
