import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../test/renderApp';

test('the app opens on the Ride tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Ride' })).toBeSelected();
});

test('pressing a tab opens its screen', async () => {
  await renderApp();

  await openTab('Checklist');

  expect(screen.getByRole('heading', { name: 'Checklist' })).toBeOnTheScreen();
});
