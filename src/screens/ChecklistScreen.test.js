import { fireEvent, screen } from '@testing-library/react-native';

import { buildChecklist } from '../../test/builders';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';

async function openChecklist(texts = ['Tires', 'Chain', 'Fuel']) {
  const services = await renderApp({ storedData: { checklist: buildChecklist(...texts) } });
  await openTab('Checklist');
  return services;
}

function getItemTexts(filter) {
  return screen.queryAllByRole('checkbox', filter).map(row => row.props.accessibilityLabel);
}

async function toggleItems(...texts) {
  for (const text of texts) {
    await pressControl('checkbox', text);
  }
}

function getDragHandle(text) {
  return screen.getByRole('button', { name: `Reorder ${text}` });
}

async function moveItem(text, actionName) {
  fireEvent(getDragHandle(text), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

test('acceptance 10: Reset all unchecks every item and keeps the new order', async () => {
  await openChecklist();
  await toggleItems('Tires', 'Fuel');
  await moveItem('Fuel', 'moveUp');
  await moveItem('Tires', 'moveDown');

  await pressButton('Reset all');

  expect(getItemTexts({ checked: false })).toEqual(['Fuel', 'Tires', 'Chain']);
});

test('an empty checklist says what to do next', async () => {
  await openChecklist([]);

  expect(screen.getByText('Add items to check before you ride.')).toBeOnTheScreen();
});

describe('checking', () => {
  test('a checked item stays checked after a relaunch', async () => {
    const services = await openChecklist();

    await toggleItems('Chain');
    await relaunchApp(services);
    await openTab('Checklist');

    expect(getItemTexts({ checked: true })).toEqual(['Chain']);
  });

  test('a second press unchecks an item', async () => {
    await openChecklist();

    await toggleItems('Tires', 'Chain', 'Chain');

    expect(getItemTexts({ checked: true })).toEqual(['Tires']);
  });

  test('a press plays a haptic tick', async () => {
    const { haptics } = await openChecklist();

    await toggleItems('Chain');

    expect(haptics.playTick).toHaveBeenCalledTimes(1);
  });
});

describe('progress', () => {
  test('the ring gives screen readers the checked count', async () => {
    await openChecklist();

    await toggleItems('Chain');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '1 of 3 checked' });
  });

  test.each([
    [['Tires'], '2 items left to check'],
    [['Tires', 'Chain'], '1 item left to check'],
    [['Tires', 'Chain', 'Fuel'], 'All checked'],
  ])('checking %j shows "%s"', async (texts, expectedText) => {
    await openChecklist();

    await toggleItems(...texts);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test.each([
  ['first', 'Tires', { name: 'moveDown', label: 'Move down' }],
  ['last', 'Fuel', { name: 'moveUp', label: 'Move up' }],
])('a screen reader can move the %s item in one direction only', async (_, text, action) => {
  await openChecklist();

  expect(getDragHandle(text)).toHaveProp('accessibilityActions', [action]);
});

test('Reset all loses only its visible label when the title needs the width', async () => {
  await openChecklist();

  fireEvent(screen.getByRole('button', { name: 'Reset all' }), 'layout', {
    nativeEvent: { layout: { x: 120, y: 0, width: 184, height: 44 } },
  });

  expect(screen.getByRole('button', { name: 'Reset all' })).not.toHaveTextContent('Reset all');
});

describe('rendering cost', () => {
  test('checking an item does not render another row', async () => {
    await openChecklist();
    const previousProps = screen.getByRole('checkbox', { name: 'Fuel' }).props;

    await toggleItems('Chain');

    expect(screen.getByRole('checkbox', { name: 'Fuel' }).props).toBe(previousProps);
  });

  test('opening a list of 200 items mounts 10 rows', async () => {
    await openChecklist(Array.from({ length: 200 }, (_, index) => `Item ${index}`));

    expect(getItemTexts()).toHaveLength(10);
  });
});
