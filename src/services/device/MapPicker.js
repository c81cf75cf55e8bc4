import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../../theme';

const PIN_ZOOM = 11;
const REGION_ZOOM = 7;
const WORLD_CAMERA = { center: { latitude: 30, longitude: 0 }, zoom: 1 };
// The editor rounds a tapped coordinate before it passes it back as `coordinate`.
const ROUNDING_TOLERANCE_DEGREES = 0.0001;

function getInitialCamera(coordinate, initialCenter) {
  if (coordinate) {
    return { center: coordinate, zoom: PIN_ZOOM };
  }
  return initialCenter ? { center: initialCenter, zoom: REGION_ZOOM } : WORLD_CAMERA;
}

function isWithinTolerance(first, second) {
  return (
    Math.abs(first.latitude - second.latitude) <= ROUNDING_TOLERANCE_DEGREES &&
    Math.abs(first.longitude - second.longitude) <= ROUNDING_TOLERANCE_DEGREES
  );
}

function PinMap({ colorScheme, pinColor, coordinate, initialCenter, onPick }) {
  const mapRef = useRef(null);
  const lastTapRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [initialCamera] = useState(() => getInitialCamera(coordinate, initialCenter));

  const { latitude, longitude } = coordinate ?? {};

  useEffect(() => {
    if (!isMapReady || latitude === undefined) {
      return;
    }
    const center = { latitude, longitude };
    const isFromTap = lastTapRef.current !== null && isWithinTolerance(center, lastTapRef.current);
    if (!isFromTap) {
      lastTapRef.current = null;
      mapRef.current.animateCamera({ center, zoom: PIN_ZOOM });
    }
  }, [isMapReady, latitude, longitude]);

  function handleTap({ nativeEvent }) {
    lastTapRef.current = nativeEvent.coordinate;
    onPick(nativeEvent.coordinate);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      // Android throws if the initial camera lacks `heading` or `pitch`.
      initialCamera={{ ...initialCamera, heading: 0, pitch: 0 }}
      userInterfaceStyle={colorScheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={handleTap}
      // A tap on a point of interest does not fire onPress.
      onPoiClick={handleTap}
      style={StyleSheet.absoluteFill}
    >
      {coordinate ? <Marker coordinate={coordinate} pinColor={pinColor} tappable={false} /> : null}
    </MapView>
  );
}

/**
 * A map that fills its parent, with a pin at `coordinate`. A tap calls `onPick` and leaves the
 * camera alone; any other change of `coordinate` moves the camera to the pin.
 */
export function MapPicker(props) {
  const { colors, isDark } = useTheme();

  const colorScheme = isDark ? 'dark' : 'light';

  // Android reads the color scheme only when it creates the map, hence the key.
  return <PinMap key={colorScheme} colorScheme={colorScheme} pinColor={colors.accent} {...props} />;
}
