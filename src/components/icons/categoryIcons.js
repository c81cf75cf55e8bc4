import Svg, { G, Path } from 'react-native-svg';

const VIEW_BOX_SIZE = 48;

/** The stroke grows more slowly than the icon: about 1.6 points at size 24, and 4 at 160. */
function getStrokeWidth(size) {
  const strokePoints = 1.2 + size * 0.018;
  return (strokePoints * VIEW_BOX_SIZE) / size;
}

function createCategoryIcon({ outline, details }) {
  return function CategoryIcon({ color, size }) {
    return (
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <G
          stroke={color}
          strokeWidth={getStrokeWidth(size)}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={outline} fill={color} fillOpacity={0.14} />
          <Path d={details} fill="none" />
        </G>
      </Svg>
    );
  };
}

/** One icon component for each gear category, with the props of a Lucide icon. */
export const CATEGORY_ICONS = {
  jacket: createCategoryIcon({
    outline:
      'M18 6h12v3l7 2.5c2 .8 3 2.3 3.4 4.3L44 37l-6 1-3.5-15v19h-21V23L10 38l-6-1 3.6-21.2c.4-2 1.4-3.5 3.4-4.3L18 9z',
    details: 'M18 9l6 4 6-4M24 13v29M13.5 37h21M17.5 21h3M27.5 21h3M8 19l6-2M40 19l-6-2',
  }),
  pants: createCategoryIcon({
    outline: 'M14 5h20l3 38h-9l-4-24-4 24h-9z',
    details: 'M13.7 10h20.6M24 10v5M13 26h8.5M12.5 32h8M26.5 26H35M27.5 32h8',
  }),
  gloves: createCategoryIcon({
    outline:
      'M17 43v-9l-7.5-9.5c-2-3 1.5-5.5 4-3L17 25V10.5a2.5 2.5 0 0 1 5 0v-3a2.5 2.5 0 0 1 5 0v2a2.5 2.5 0 0 1 5 0v4a2.5 2.5 0 0 1 5 0V28c0 2.5-1 4-2.5 6v9z',
    details: 'M22 10.5V20M27 9.5V20M32 13.5V20M17 37h17.5M22 25.5h10',
  }),
  base: createCategoryIcon({
    outline:
      'M18 7c1 3 3 4.5 6 4.5S29 10 30 7l6 2c2 .7 3 2 3.4 4L43 36l-5 1-4.5-17v22h-19V20L10 37l-5-1 3.6-23c.4-2 1.4-3.3 3.4-4z',
    details: 'M18 7l-3.5 13M30 7l3.5 13',
  }),
  midlayer: createCategoryIcon({
    outline: 'M18 5h12v4l6 2c0 5 .5 9 3 11v20H9V22c2.5-2 3-6 3-11l6-2z',
    details: 'M18 9l6 3.5L30 9M24 12.5V42M10.5 20.5h27M9 28h30M9 35h30',
  }),
  boots: createCategoryIcon({
    outline:
      'M11 5h16l-1 19c0 3 2 5 5 6l8 2.5c2.5.8 4 2.5 4 5V42H22l-2-2.5V42H9V32c0-3 2.5-6 2.5-10z',
    details: 'M9 37h34M19 12h7.5M19 18h7M32 30.5L30 37',
  }),
  neck: createCategoryIcon({
    outline:
      'M13 10c0-2 5-3.5 11-3.5S35 8 35 10c-1.5 6-1 14 2 21-3 6-8 10-13 12-5-2-10-6-13-12 3-7 3.5-15 2-21z',
    details: 'M13 10c0 2 5 3.5 11 3.5S35 12 35 10M14 19c5 3.5 12 4 20 1M13 26c6 5 14 5 22 1',
  }),
  rainsuit: createCategoryIcon({
    outline:
      'M19 11c-1.5-4.5 1-8 5-8s6.5 3.5 5 8l5 1.5c1.5.5 2.3 1.5 2.7 3L40 28l-4.5 1-4-9 1.5 25h-6.5L24 31l-2.5 14H15l1.5-25-4 9L8 28l3.3-12.5c.4-1.5 1.2-2.5 2.7-3z',
    details: 'M19 11l5 3 5-3M24 14v12M16.2 26h15.6',
  }),
};
