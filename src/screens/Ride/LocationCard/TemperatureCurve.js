import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { buildCurvePaths, CURVE_HEIGHT } from './chartGeometry';

// Close to the rendered width, so stretching the view box does not visibly distort the stroke.
const COLUMN_WIDTH = 26;

export function TemperatureCurve({ heights }) {
  const { colors } = useTheme();
  const gradientId = useId();

  const { line, area } = buildCurvePaths(heights, COLUMN_WIDTH);

  return (
    <Svg
      width="100%"
      height={CURVE_HEIGHT}
      viewBox={`0 0 ${heights.length * COLUMN_WIDTH} ${CURVE_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accentText} stopOpacity={0.24} />
          <Stop offset="1" stopColor={colors.accentText} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${gradientId})`} />
      <Path
        d={line}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
