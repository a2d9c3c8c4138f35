import {
  findNearestFeature,
  fromGeoJsonPosition,
  getMarkerId,
  toFeatureCollection,
} from './markerFeatures';

const { features } = toFeatureCollection([
  { id: 'absence', kind: 'absence', lat: 51.48, lon: 0, colorIndex: 2 },
  { id: 'site', kind: 'site', lat: 51.49, lon: 0 },
]);

it('writes a marker with its longitude first and the properties of a cluster', () => {
  expect(features[0]).toEqual({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [0, 51.48] },
    properties: {
      markerId: 'absence',
      findCount: 1,
      presenceCount: 0,
      siteCount: 0,
      minColorIndex: 2,
      maxColorIndex: 2,
    },
  });
});

it('reads a position with its longitude first and wraps it', () => {
  expect(fromGeoJsonPosition([371.5, 48.25])).toEqual({ lat: 48.25, lon: 11.5 });
});

it('selects the feature nearest to a press', () => {
  expect(getMarkerId(findNearestFeature(features, { lat: 51.487, lon: 0 })!)).toBe('site');
});
