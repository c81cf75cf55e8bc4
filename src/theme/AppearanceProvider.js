import { useLayoutEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAppearance } from '../data/settingsSlice';
import { useServices } from '../services/ServicesContext';
import { darkTheme, lightTheme, ThemeContext } from '.';

/** Applies the appearance setting to the app's theme and to native views such as keyboards. */
export function AppearanceProvider({ children }) {
  const { nativeAppearance } = useServices();
  const appearance = useSelector(selectAppearance);
  const systemAppearance = useColorScheme();

  useLayoutEffect(() => {
    nativeAppearance.setAppearance(appearance);
  }, [nativeAppearance, appearance]);

  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
