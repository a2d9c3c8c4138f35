import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { MapViewProps } from '~/services/mapView';
import { createTestServices } from '../../../dev/testing/testServices';
import { App } from '../../App';

// The first render transforms React Native's lazily required modules.
configure({ asyncUtilTimeout: 30_000 });

it('does not render the map again for a new fix', async () => {
  const services = createTestServices();
  const MapView = jest.fn(
    ({ showsUserLocation }: MapViewProps) => showsUserLocation && <View testID="userLocation" />,
  );
  render(<App services={{ ...services, MapView }} />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Map' }));
  fireEvent(await screen.findByTestId('measuredView'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await screen.findByTestId('userLocation');
  MapView.mockClear();

  act(() => services.simulation.setState({ lat: 48.25, accuracyM: 3 }));

  expect(MapView).not.toHaveBeenCalled();
});
