import { fireEvent, screen } from '@testing-library/react-native';

import { buildGearItem, buildSettings } from '../../test/builders';
import { openTab, pressButton, renderApp } from '../../test/renderApp';

async function openDetail(itemFields, settings) {
  await renderApp({
    storedData: { gear: [buildGearItem(itemFields)], settings: buildSettings(settings) },
  });
  await openTab('Gear');
  await pressButton('Touring jacket');
}

test('the detail shows the category, protection, liner and notes', async () => {
  await openDetail({
    wind: 'full',
    water: 'resistant',
    hasLiner: true,
    linerName: 'Quilt',
    linerExtendC: 8,
    notes: 'Open the vents',
  });

  for (const text of ['Jacket', 'Full', 'Resistant', 'Quilt', '8 °C colder', 'Open the vents']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['C', ['−5', '5', '25']],
  ['F', ['23', '41', '77']],
])('the lined minimum, minimum and maximum are shown in °%s', async (tempUnit, expectedValues) => {
  await openDetail({ hasLiner: true, linerExtendC: 10 }, { tempUnit });

  const values = screen.getAllByText(/^−?\d+$/).map(element => element.props.children);

  expect(values).toEqual(expectedValues);
});

test('a photo whose file is missing is not shown', async () => {
  await openDetail({ photoFileName: 'missing.jpg' });

  fireEvent(screen.getByTestId('gear-photo'), 'error');

  expect(screen.queryByTestId('gear-photo')).not.toBeOnTheScreen();
});

test('an item opened from the list has no comfort feedback', async () => {
  await openDetail();

  expect(screen.getByRole('heading', { name: 'Touring jacket' })).toBeOnTheScreen();
  expect(screen.queryByText('How did it feel?')).not.toBeOnTheScreen();
});
