import { clusterMarkers, selectVisibleClusters } from './clusters';
import type { FindMarker } from './markers';

const SIZE = { width: 440, height: 440 };

function buildMarker(id: string, overrides: Partial<FindMarker> = {}): FindMarker {
  return { id, kind: 'presence', lat: 0, lon: 0, colorIndex: 0, ...overrides };
}

describe('clusterMarkers', () => {
  const markersAcrossCells = [buildMarker('a', { lon: -0.001 }), buildMarker('b', { lon: 0.001 })];

  it('merges close markers in adjacent grid cells', () => {
    expect(clusterMarkers(markersAcrossCells, 10)).toMatchObject([{ markerIds: ['a', 'b'] }]);
  });

  it('separates them at a higher zoom', () => {
    expect(clusterMarkers(markersAcrossCells, 16)).toMatchObject([
      { markerIds: ['a'] },
      { markerIds: ['b'] },
    ]);
  });

  it('counts sites, finds and presences separately', () => {
    const clusters = clusterMarkers(
      [
        { id: 'site', kind: 'site', lat: 0, lon: 0 },
        buildMarker('a', { colorIndex: 3 }),
        buildMarker('b', { colorIndex: 3, kind: 'absence' }),
      ],
      20,
    );

    expect(clusters).toMatchObject([
      { siteCount: 1, findCount: 2, presenceCount: 1, colorIndex: 3 },
    ]);
  });

  it('gives a cluster of several templates no colour', () => {
    const markers = [0, 1, 1].map((colorIndex, index) => buildMarker(`${index}`, { colorIndex }));

    expect(clusterMarkers(markers, 10)).toMatchObject([{ colorIndex: null }]);
  });

  it('reduces 10,000 markers to a bounded number of clusters and loses none', () => {
    const markers = Array.from({ length: 10_000 }, (_, index) =>
      buildMarker(`${index}`, { lat: (index % 100) / 1e3, lon: Math.floor(index / 100) / 1e3 }),
    );

    const clusters = clusterMarkers(markers, 11);

    expect(clusters).toHaveLength(49);
    expect(new Set(clusters.flatMap(({ markerIds }) => markerIds)).size).toBe(10_000);
  });
});

describe('selectVisibleClusters', () => {
  it('keeps the clusters in view, also across the antimeridian', () => {
    const clusters = clusterMarkers(
      [buildMarker('east', { lon: -179.95 }), buildMarker('distant', { lon: 179 })],
      10,
    );

    expect(selectVisibleClusters(clusters, { lat: 0, lon: 179.95, zoom: 10 }, SIZE)).toMatchObject([
      { markerIds: ['east'] },
    ]);
  });
});
