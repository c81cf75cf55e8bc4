import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, PixelRatio } from 'react-native';

import { openTab, pressButton, renderApp } from '../../../test/renderApp';

test.each([
  [1, 2],
  [2, 1],
])(
  'at font scale %d, the keyboard leaves room for %d of the save buttons',
  async (fontScale, expectedCount) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    await renderApp();
    await openTab('Gear');
    await pressButton('Add gear');

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(screen.getAllByRole('button', { name: /^Save/ })).toHaveLength(expectedCount);
  },
);
