import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { rootReducer } from '@/src/store/rootReducer';
import { RouteMap } from './RouteMap';
import { thinPins } from './viewport';

const mockFit = jest.fn();
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFit }));
    return <View testID="map" {...props} />;
  }
  const Marker = (props) => <View testID="marker" {...props} />;
  return { __esModule: true, default: MapView, Marker, Polygon: View };
});

const pinsOf = (count) =>
  Array.from({ length: count }, (_, n) => ({
    id: `stop-${n}`,
    label: String(n + 1),
    tone: 'brand',
    lat: (n % 50) / 50,
    lon: Math.floor(n / 50) / 40,
  }));

function show(props, hasAndroidMapKey) {
  Constants.expoConfig.extra = { hasAndroidMapKey };
  render(
    <Provider store={configureStore({ reducer: rootReducer })}>
      <RouteMap pins={pinsOf(3)} framed={pinsOf(3)} frameKey="" {...props} />
    </Provider>,
  );
}

it('draws numbered pins once, frames them when ready, and reports presses', () => {
  const [onPinPress, onLongPress] = [jest.fn(), jest.fn()];
  show({ onPinPress, onLongPress }, true);
  const map = screen.getByTestId('map');
  fireEvent(map, 'mapReady');
  expect(mockFit).not.toHaveBeenCalled();
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 250 } } });
  expect(mockFit).toHaveBeenCalledTimes(1);

  const markers = screen.getAllByTestId('marker');
  expect(markers.map((marker) => marker.props.tracksViewChanges)).toEqual([false, false, false]);
  fireEvent.press(screen.getByText('2'));
  fireEvent(map, 'longPress', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onPinPress).toHaveBeenCalledWith('stop-1');
  expect(onLongPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

it('mounts no map on Android without a key', () => {
  show({}, false);
  expect(screen.queryByTestId('map') === null).toBe(Platform.OS === 'android');
});

it('thins 2,000 pins to what fits, keeping the prominent one numbered', () => {
  const pins = pinsOf(2000);
  pins[1999].prominent = true;
  const view = { south: 0, west: 0, north: 1, east: 1, width: 390, height: 250 };
  const { numbered, dots } = thinPins(pins, view);
  expect(numbered).toEqual(expect.arrayContaining([pins[0], pins[1999]]));
  // At most one number to 27 points each way, and one dot to 14.
  expect(numbered.length).toBeLessThanOrEqual(15 * 10 + 1);
  expect(dots.length).toBeLessThanOrEqual(28 * 18);
});

it('draws a crowded or unlabelled pin as a dot, on a short route too', () => {
  const view = { south: 0, west: 0, north: 1, east: 1, width: 100, height: 100 };
  const pins = [
    { label: '1', lat: 0.5, lon: 0.5 },
    { label: '2', lat: 0.5, lon: 0.6 },
    { label: '', lat: 0.1, lon: 0.1 },
  ];
  expect(thinPins(pins, view)).toEqual({ numbered: pins.slice(0, 1), dots: pins.slice(1) });
});
