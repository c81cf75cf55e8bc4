/** Pairs of color token names for tinted surfaces such as badges and notices. */
export const TONES = {
  accent: { content: 'accentText', surface: 'accentSurface' },
  rain: { content: 'rain', surface: 'rainSurface' },
  warning: { content: 'warning', surface: 'warningSurface' },
  danger: { content: 'danger', surface: 'dangerSurface' },
  neutral: { content: 'secondaryText', surface: 'inset' },
};
