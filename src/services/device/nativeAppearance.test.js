import { Appearance } from 'react-native';

import { nativeAppearance } from './nativeAppearance';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('appearance %s sets the color scheme to %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeAppearance.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedColorScheme);
});
