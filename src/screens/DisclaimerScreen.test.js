import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../test/renderApp';

test.each([/for reference only/, /Check real conditions/, /You make the final decision/])(
  'the disclaimer says %s',
  async expectedText => {
    await renderApp();

    await pressButton('Settings');
    await pressButton('Disclaimer');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
