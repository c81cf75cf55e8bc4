import { Appearance } from 'react-native';

export const nativeAppearance = {
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
