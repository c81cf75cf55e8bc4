import { darkColors, heroColors, lightColors } from './colors';
import { TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_TOKENS = ['text', 'secondaryText', 'accentText', 'rain', 'warning', 'danger', 'success'];

const TOKEN_PAIRS = [
  ...['background', 'card', 'inset'].flatMap(surface => TEXT_TOKENS.map(text => [text, surface])),
  ...Object.values(TONES).map(({ content, surface }) => [content, surface]),
  ['secondaryText', 'track'],
  ['secondaryText', 'accentSurface'],
  ['onAccent', 'accent'],
  ['onSelected', 'selected'],
];

/** The WCAG 2 relative luminance of a `#RRGGBB` color. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ lightColors, darkColors, heroColors }))('%s', (_, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    expect(calculateContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
