import { useState } from 'react';
import { PixelRatio } from 'react-native';

/**
 * How many columns fit the view that receives `handleLayout`.
 * `minColumnWidth` applies at the default font scale and grows with it.
 */
export function useColumnCount({ minColumnWidth, initialCount }) {
  const [columnCount, setColumnCount] = useState(initialCount);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen can report a width of 0.
    if (layout.width > 0) {
      const columnWidth = minColumnWidth * Math.max(PixelRatio.getFontScale(), 1);
      setColumnCount(Math.max(Math.floor(layout.width / columnWidth), 1));
    }
  }

  // Rounded down, because three rounded thirds can exceed the row and wrap.
  const columnStyle = { width: `${Math.floor(1000 / columnCount) / 10}%` };
  return { columnCount, columnStyle, handleLayout };
}
