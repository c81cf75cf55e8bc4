import HapticFeedback from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('playTick triggers the selection feedback', () => {
  haptics.playTick();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('selection');
});
