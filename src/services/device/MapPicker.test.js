import { fireEvent, render, screen } from '@testing-library/react-native';

import { darkTheme, lightTheme, ThemeContext } from '../../theme';
import { MapPicker } from './MapPicker';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const INNSBRUCK = { latitude: 47.2692, longitude: 11.4041 };
const MUNICH = { latitude: 48.1372, longitude: 11.5756 };

const animateCamera = jest.fn();
const onPick = jest.fn();

function buildMap({ theme = lightTheme, coordinate = null, initialCenter = null } = {}) {
  return (
    <ThemeContext value={theme}>
      <MapPicker coordinate={coordinate} initialCenter={initialCenter} onPick={onPick} />
    </ThemeContext>
  );
}

function renderMap(options) {
  render(buildMap(options), { createNodeMock: () => ({ animateCamera }) });
}

function renderReadyMap() {
  renderMap();
  fireEvent(screen.root, 'mapReady');
}

function tapMap(coordinate) {
  fireEvent(screen.root, 'press', { nativeEvent: { coordinate } });
}

test.each([
  ['the pin', { coordinate: INNSBRUCK, initialCenter: MUNICH }, INNSBRUCK, 11],
  ['initialCenter without a pin', { initialCenter: MUNICH }, MUNICH, 7],
  ['the world without either', {}, { latitude: 30, longitude: 0 }, 1],
])('the camera starts on %s', (_, options, center, zoom) => {
  renderMap(options);

  expect(screen.root).toHaveProp('initialCamera', { center, zoom, heading: 0, pitch: 0 });
});

test('the marker is at the coordinate', () => {
  renderMap({ coordinate: INNSBRUCK });

  expect(screen.root.findByType('Marker')).toHaveProp('coordinate', INNSBRUCK);
});

test('there is no marker without a coordinate', () => {
  renderMap({ initialCenter: MUNICH });

  expect(screen.root).toBeEmptyElement();
});

test.each(['press', 'poiClick'])('a %s event picks its coordinate', eventName => {
  renderReadyMap();

  fireEvent(screen.root, eventName, { nativeEvent: { coordinate: INNSBRUCK } });

  expect(onPick).toHaveBeenCalledWith(INNSBRUCK);
});

test('the camera follows a coordinate that changes from outside', () => {
  renderReadyMap();

  screen.rerender(buildMap({ coordinate: MUNICH }));

  expect(animateCamera).toHaveBeenCalledWith({ center: MUNICH, zoom: 11 });
});

test('the camera follows a coordinate that changed while the map was loading', () => {
  renderMap();
  screen.rerender(buildMap({ coordinate: MUNICH }));
  expect(animateCamera).not.toHaveBeenCalled();

  fireEvent(screen.root, 'mapReady');

  expect(animateCamera).toHaveBeenCalledWith({ center: MUNICH, zoom: 11 });
});

test('the camera stays when a tapped coordinate comes back rounded', () => {
  renderReadyMap();

  tapMap({ latitude: 47.269212, longitude: 11.404102 });
  screen.rerender(buildMap({ coordinate: INNSBRUCK }));

  expect(animateCamera).not.toHaveBeenCalled();
});

test('the camera returns to a tapped coordinate that is entered again later', () => {
  renderReadyMap();
  tapMap(INNSBRUCK);
  screen.rerender(buildMap({ coordinate: MUNICH }));

  screen.rerender(buildMap({ coordinate: INNSBRUCK }));

  expect(animateCamera).toHaveBeenLastCalledWith({ center: INNSBRUCK, zoom: 11 });
});

test('an equal coordinate object does not move the camera again', () => {
  renderReadyMap();
  screen.rerender(buildMap({ coordinate: MUNICH }));

  screen.rerender(buildMap({ coordinate: { ...MUNICH } }));

  expect(animateCamera).toHaveBeenCalledTimes(1);
});

test('switching to the dark theme creates a dark map at the current pin', () => {
  renderReadyMap();

  screen.rerender(buildMap({ theme: darkTheme, coordinate: MUNICH }));

  expect(screen.root.props).toMatchObject({
    userInterfaceStyle: 'dark',
    initialCamera: { center: MUNICH },
  });
});
