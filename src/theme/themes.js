import { darkColors, heroColors, lightColors } from './colors';
import { typography } from './typography';

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
const radii = { xs: 8, sm: 12, md: 16, card: 24, hero: 36, pill: 999 };
const sizes = { touchTarget: 44, control: 48, field: 52, button: 56 };

function createTheme(colors, isDark) {
  const shadows = {
    card: `0 2px 8px ${colors.shadow}`,
    accent: `0 4px 12px ${colors.accentShadow}`,
  };
  return { isDark, colors, radii, shadows, sizes, spacing, typography };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
export const heroTheme = createTheme(heroColors, true);
