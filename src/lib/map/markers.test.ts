import { fitMarkers, getExpansionCamera } from './markers';

const SIZE = { width: 390, height: 600 };

function buildPair(latDelta: number) {
  return [
    { lat: 50, lon: 8 },
    { lat: 50 + latDelta, lon: 8 },
  ];
}

it('fits markers at one position with their surroundings', () => {
  expect(fitMarkers(buildPair(0.00001), SIZE).zoom).toBe(16);
});

it('expands a cluster of markers that are 111 m apart', () => {
  expect(getExpansionCamera(buildPair(0.001), SIZE, 10)?.zoom).toBeCloseTo(17.5, 1);
});

it('does not expand a cluster of markers that are 3 m apart', () => {
  expect(getExpansionCamera(buildPair(0.00003), SIZE, 10)).toBeNull();
});

it('does not expand a cluster at the maximum zoom', () => {
  expect(getExpansionCamera(buildPair(0.00006), SIZE, 20)).toBeNull();
});
