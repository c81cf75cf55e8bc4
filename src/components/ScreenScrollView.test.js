import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { ScreenScrollView } from './ScreenScrollView';

/** Opens the keyboard for a field of height 100 at `fieldTop`, leaving a viewport of 300. */
function showKeyboard(fieldTop) {
  const scrollViewRef = createRef();
  render(<ScreenScrollView ref={scrollViewRef} testID="scroll-view" />);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, onSuccess) => onSuccess(0, fieldTop, 320, 100),
  });

  fireEvent(screen.getByTestId('scroll-view'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollViewRef.current;
}

test('a field that the keyboard hides is scrolled into view', () => {
  expect(showKeyboard(600).scrollTo).toHaveBeenCalledWith({ y: 436 });
});

test('a field that stays visible is not scrolled', () => {
  expect(showKeyboard(100).scrollTo).not.toHaveBeenCalled();
});
