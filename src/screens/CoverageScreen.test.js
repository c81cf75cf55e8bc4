import { screen } from '@testing-library/react-native';

import { buildGearItem, buildLocation, buildSettings } from '../../test/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../test/renderApp';

const GLOVES = [
  buildGearItem({ name: 'Thick gloves', category: 'gloves', minC: 3, maxC: 12 }),
  buildGearItem({ name: 'Thin gloves', category: 'gloves', minC: 18, maxC: 30 }),
];

async function openCoverage(storedData) {
  await renderApp({ storedData });
  await openTab('Gear');
  await pressButton('Coverage and gaps');
}

test('each category’s ranges are also given as text', async () => {
  await openCoverage({ gear: GLOVES });

  expect(screen.getByText('3–12 °C, 18–30 °C')).toBeOnTheScreen();
  expect(screen.getAllByText('Nothing saved')).toHaveLength(7);
});

test('the gaps are listed in words', async () => {
  await openCoverage({ gear: GLOVES });

  expect(screen.getAllByText(/^No /).map(element => element.props.children)).toEqual([
    'No jacket saved',
    'No pants saved',
    'No gloves below 3\u00a0°C',
    'No gloves between 12 and 18\u00a0°C',
    'No gloves above 30\u00a0°C',
    'No boots saved',
    'No waterproof gloves',
  ]);
});

test('a gap uses the rider’s unit', async () => {
  await openCoverage({ gear: GLOVES, settings: buildSettings({ tempUnit: 'F' }) });

  expect(screen.getByText('No gloves above 86 °F')).toBeOnTheScreen();
});

test('the current ride and the gap that it reaches are marked', async () => {
  await openCoverage({ gear: GLOVES, locations: [buildLocation()] });

  expect(screen.getByText('This ride: 15.0 °C')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /No gloves between/ })).toHaveTextContent(/This ride/);
});

test('without a location no ride is marked', async () => {
  await openCoverage({ gear: GLOVES });

  expect(screen.queryByText(/This ride/)).not.toBeOnTheScreen();
});

test('an item added from a gap closes it', async () => {
  await openCoverage({ gear: GLOVES });

  await pressButton('No gloves between 12 and 18 °C');
  await pressControl('radio', 'Mid-season');
  await pressButton('Save');

  expect(screen.getByText('3–30 °C')).toBeOnTheScreen();
});

test('a complete wardrobe has no gaps', async () => {
  const gear = ['jacket', 'pants', 'gloves', 'boots'].map(category =>
    buildGearItem({ name: category, category, minC: -10, maxC: 35, water: 'waterproof' }),
  );

  await openCoverage({ gear });

  expect(screen.getByText('No gaps')).toBeOnTheScreen();
});
