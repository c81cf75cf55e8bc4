import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { lightTheme } from './themes';

export { darkTheme, heroTheme, lightTheme } from './themes';
export { TONES } from './tones';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet of the current theme, which is built once per theme. */
export function createThemedStyles(buildStyles) {
  const styleSheets = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!styleSheets.has(theme)) {
      styleSheets.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return styleSheets.get(theme);
  };
}
