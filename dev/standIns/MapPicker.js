import { useState } from 'react';

import { useTheme } from '../../src/theme';

const DEFAULT_CENTER = { latitude: 47.0037, longitude: 11.5064 };
const WIDTH = 400;
const HEIGHT = 300;
const UNITS_PER_DEGREE = 250;

const LIGHT_COLORS = { land: '#E3EBDF', forest: '#D2E2CB', water: '#B3D4EE', road: '#FFFFFF' };
const DARK_COLORS = { land: '#222A27', forest: '#25352C', water: '#24445E', road: '#4A525A' };

function projectCoordinate({ latitude, longitude }, center) {
  return {
    x: WIDTH / 2 + (longitude - center.longitude) * UNITS_PER_DEGREE,
    y: HEIGHT / 2 - (latitude - center.latitude) * UNITS_PER_DEGREE,
  };
}

/** One drawn landscape for every place. It centers on a `coordinate` that is out of view. */
export function MapPicker({ coordinate, initialCenter, onPick }) {
  const { colors, isDark } = useTheme();
  const [center, setCenter] = useState(coordinate ?? initialCenter ?? DEFAULT_CENTER);

  const { land, forest, water, road } = isDark ? DARK_COLORS : LIGHT_COLORS;
  const pin = coordinate ? projectCoordinate(coordinate, center) : null;

  if (pin && (pin.x < 0 || pin.x > WIDTH || pin.y < 0 || pin.y > HEIGHT)) {
    setCenter(coordinate);
  }

  function handleClick({ clientX, clientY, currentTarget: svg }) {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(svg.getScreenCTM().inverse());
    onPick({
      latitude: center.latitude - (y - HEIGHT / 2) / UNITS_PER_DEGREE,
      longitude: center.longitude + (x - WIDTH / 2) / UNITS_PER_DEGREE,
    });
  }

  return (
    <svg
      role="img"
      aria-label="Map"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
      fill="none"
      cursor="crosshair"
      onClick={handleClick}
    >
      <rect width={WIDTH} height={HEIGHT} fill={land} />
      <path
        d="M0 0h48q22 50-8 66T0 74zM222 52q44-26 72 4t-10 50-62-54zM232 216q50-30 76 10t-22 52-54-62zM0 250q56-26 72 50H0z"
        fill={forest}
      />
      <path d="M-10 212c60-30 110 12 180-10s150-104 240-92" stroke={water} strokeWidth={15} />
      <path
        d="M0 150l76-12M84 190l122 66M176 60l-104 18M318 96l82-40M330 244l70 16"
        stroke={road}
        strokeWidth={3}
      />
      <path
        d="M64-4l44 308M-4 90l408 112M310-4l24 308M160-4c6 70 66 110 40 308"
        stroke={road}
        strokeWidth={7}
      />
      {pin ? (
        <g transform={`translate(${pin.x} ${pin.y})`} stroke={colors.onAccent} strokeWidth={2.5}>
          <path d="M0 0c-9-9-16-17-16-25a16 16 0 0 1 32 0C16-17 9-9 0 0z" fill={colors.accent} />
          <circle cy={-25} r={6} />
        </g>
      ) : null}
    </svg>
  );
}
