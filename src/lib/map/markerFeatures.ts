import type { Feature, FeatureCollection, Point, Position } from 'geojson';
import type { Coordinates } from '../entities';
import { getDistanceM } from '../position/geodesy';
import type { MapMarker } from './markers';
import { normalizeCoordinates } from './projection';

/** GeoJSON puts the longitude first. */
export function toGeoJsonPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

export function fromGeoJsonPosition(position: Position): Coordinates {
  const [lon, lat] = position;
  if (lon === undefined || lat === undefined)
    throw new RangeError(`position must have two numbers, received [${position.join()}]`);
  return normalizeCoordinates({ lat, lon });
}

/**
 * Gives each marker the properties of a cluster of one, so that one style expression serves both.
 * A cluster has a single colour if its `minColorIndex` and `maxColorIndex` are equal.
 */
export function toFeatureCollection(markers: readonly MapMarker[]): FeatureCollection<Point> {
  const features = markers.map((marker): Feature<Point> => {
    const colorIndex = marker.kind === 'site' ? 0 : marker.colorIndex;
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toGeoJsonPosition(marker) },
      properties: {
        markerId: marker.id,
        findCount: Number(marker.kind !== 'site'),
        presenceCount: Number(marker.kind === 'presence'),
        siteCount: Number(marker.kind === 'site'),
        minColorIndex: colorIndex,
        maxColorIndex: colorIndex,
      },
    };
  });
  return { type: 'FeatureCollection', features };
}

export function getMarkerId(feature: Feature): string {
  return feature.properties?.markerId;
}

export function findNearestFeature(
  features: readonly Feature[],
  target: Coordinates,
): Feature | undefined {
  const getFeatureDistanceM = ({ geometry }: Feature): number =>
    geometry.type === 'Point'
      ? getDistanceM(target, fromGeoJsonPosition(geometry.coordinates))
      : Infinity;
  return [...features].sort(
    (first, second) => getFeatureDistanceM(first) - getFeatureDistanceM(second),
  )[0];
}
