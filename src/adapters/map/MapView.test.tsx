import '@rnmapbox/maps/setup-jest';
import { MapView as MapboxView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { NativeModules, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import { i18n } from '~/i18n';
import type { MapViewProps } from '~/services/mapView';
import { MapView } from './MapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { mapboxAccessToken: 'pk.test' } } }));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));

// Both native modules export these event types, which the library's mock omits.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapIdle: 'mapidle',
  MapLoadingError: 'maploadingerror',
});

jest.useFakeTimers();

const CAMERA = { lat: 51.48, lon: 0, zoom: 16 };
const SIZE = { width: 390, height: 600 };

function Providers({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </I18nextProvider>
  );
}

/** Renders the adapter on Mapbox's JavaScript components, with the library's own native mocks. */
async function renderMapView() {
  const props = {
    size: SIZE,
    cameraStore: createStore(() => ({ camera: CAMERA, targetCamera: CAMERA })),
    mapStyle: 'outdoors',
    markers: [{ id: 'a', kind: 'presence', lat: 51.48, lon: 0, colorIndex: 0 }],
    isFocused: true,
    showsUserLocation: false,
    onMarkersPress: jest.fn(),
    onLongPress: jest.fn(),
    onTilesUnavailableChange: jest.fn(),
  } satisfies MapViewProps;
  render(<MapView {...props} />, { wrapper: Providers });
  await act(async () => undefined);
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(MapboxView).findByType(View), 'layout', {
      nativeEvent: { layout: SIZE },
    }),
  );
  return props;
}

function emitMapboxEvent(handlerName: string, payload?: object) {
  return act(async () => screen.UNSAFE_getByType(MapboxView).props[handlerName](payload));
}

it('draws the markers on the grey map and reports unavailable tiles after a style error', async () => {
  const { onTilesUnavailableChange } = await renderMapView();

  await emitMapboxEvent('onMapLoadingError');

  expect(screen.getByRole('button', { name: '1 find' })).toBeOnTheScreen();
  expect(onTilesUnavailableChange).toHaveBeenLastCalledWith(true);
});

it('leaves cached tiles uncovered after a tile error', async () => {
  const { onTilesUnavailableChange } = await renderMapView();
  await emitMapboxEvent('onDidFinishLoadingStyle');

  await emitMapboxEvent('onMapLoadingError');

  expect(screen.queryByTestId('greyMap')).toBeNull();
  expect(onTilesUnavailableChange).toHaveBeenLastCalledWith(true);
});

it('ignores the camera of Mapbox until the style has loaded', async () => {
  const { cameraStore } = await renderMapView();

  await emitMapboxEvent('onCameraChanged', { properties: { center: [0, 0], zoom: 0 } });

  expect(cameraStore.getState().camera.zoom).toBe(16);
});

it('reports the camera of an idle map without a preceding camera event', async () => {
  const { cameraStore } = await renderMapView();
  await emitMapboxEvent('onDidFinishLoadingStyle');

  await emitMapboxEvent('onMapIdle', { properties: { center: [11.5, 48.25], zoom: 12 } });

  expect(cameraStore.getState().camera).toEqual({ lat: 48.25, lon: 11.5, zoom: 12 });
});

it('reaches the target camera if the style loads during its animation', async () => {
  const { cameraStore } = await renderMapView();
  cameraStore.setState({ targetCamera: { lat: 48.25, lon: 11.5, zoom: 12 } });

  await emitMapboxEvent('onDidFinishLoadingStyle');

  expect(cameraStore.getState().camera).toEqual({ lat: 48.25, lon: 11.5, zoom: 12 });
});

it.each([
  [true, 'mapbox://styles/mapbox/satellite-streets-v12'],
  [false, 'mapbox://styles/mapbox/outdoors-v12'],
])('applies a new style only if isFocused (%s)', async (isFocused, expectedUrl) => {
  const props = await renderMapView();

  await screen.rerenderAsync(<MapView {...props} mapStyle="satellite" isFocused={isFocused} />);

  expect(screen.UNSAFE_getByType(MapboxView).props.styleURL).toBe(expectedUrl);
});

it('reports a long press with named coordinates', async () => {
  const { onLongPress } = await renderMapView();

  await emitMapboxEvent('onLongPress', { geometry: { coordinates: [11.5, 48.25] } });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 48.25, lon: 11.5 });
});

it('reports the marker of a pressed feature', async () => {
  const { onMarkersPress } = await renderMapView();
  const { shape, onPress } = screen.UNSAFE_getByType(ShapeSource).props;

  await act(async () =>
    onPress({ features: shape.features, coordinates: { latitude: 51.48, longitude: 0 } }),
  );

  expect(onMarkersPress).toHaveBeenCalledWith(['a']);
});
