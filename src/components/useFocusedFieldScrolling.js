import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the field's error message.
const FIELD_MARGIN = 36;

/**
 * Scrolls the focused field into view once the keyboard has shrunk the scroll view, which iOS
 * does not do for a multiline field. Returns props for that scroll view.
 */
export function useFocusedFieldScrolling(scrollViewRef) {
  const viewportHeightRef = useRef(0);
  const offsetRef = useRef(0);

  useEffect(() => {
    function revealField(_left, top, _width, height) {
      const minOffset = top + height + FIELD_MARGIN - viewportHeightRef.current;
      if (minOffset > offsetRef.current) {
        scrollViewRef.current.scrollTo({ y: minOffset });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The callback does not run for a field outside this scroll view.
      const contentView = scrollViewRef.current.getInnerViewRef();
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, revealField);
    });
    return () => subscription.remove();
  }, [scrollViewRef]);

  return {
    onLayout({ nativeEvent }) {
      viewportHeightRef.current = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 100,
  };
}
