import { fitBounds, getBounds, panIntoView } from './camera';

const SIZE = { width: 512, height: 512 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function getEquatorBounds(...longitudes: number[]) {
  return getBounds(longitudes.map((lon) => ({ lat: 0, lon })));
}

describe('fitBounds', () => {
  it('fills the map with the bounds', () => {
    expect(fitBounds(getEquatorBounds(0, 90), SIZE, NO_PADDING, 20)).toEqual({
      lat: 0,
      lon: 45,
      zoom: 2,
    });
  });

  it('centres the bounds inside unequal padding', () => {
    expect(fitBounds(getEquatorBounds(0, 90), SIZE, { ...NO_PADDING, right: 256 }, 20)).toEqual({
      lat: 0,
      lon: 90,
      zoom: 1,
    });
  });

  it('crosses the antimeridian if that is narrower', () => {
    expect(fitBounds(getEquatorBounds(157.5, -112.5), SIZE, NO_PADDING, 20)).toEqual({
      lat: 0,
      lon: -157.5,
      zoom: 2,
    });
  });

  it('shows a single point at maxZoom', () => {
    expect(fitBounds(getEquatorBounds(0), SIZE, NO_PADDING, 16)).toEqual({
      lat: 0,
      lon: 0,
      zoom: 16,
    });
  });
});

describe('panIntoView', () => {
  const camera = { lat: 0, lon: 0, zoom: 0 };
  const padding = { ...NO_PADDING, right: 128 };

  it('keeps the camera if the coordinates are inside the padding', () => {
    expect(panIntoView(camera, { lat: 0, lon: 45 }, SIZE, padding).lon).toBe(0);
  });

  it('pans by the shortest distance', () => {
    expect(panIntoView(camera, { lat: 0, lon: 135 }, SIZE, padding).lon).toBe(45);
  });
});
