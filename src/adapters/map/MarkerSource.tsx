import { CircleLayer, Image, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import { type ComponentProps, memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { SiteSymbol } from '~/components/map/MarkerSymbols';
import { MAX_ZOOM } from '~/lib/map/camera';
import { CLUSTER_DISTANCE_PX } from '~/lib/map/clusters';
import {
  findNearestFeature,
  fromGeoJsonPosition,
  getMarkerId,
  toFeatureCollection,
} from '~/lib/map/markerFeatures';
import type { MapViewProps } from '~/services/mapView';
import {
  ABSENCE_CENTER_STYLE,
  CLUSTER_PROPERTIES,
  FIND_CIRCLE_STYLE,
  FIND_COUNT_STYLE,
  HAS_NO_SITE,
  HAS_SITE,
  IS_ABSENCE,
  SITE_IMAGE_NAME,
  SITE_STYLE,
} from './markerStyles';

type PressEvent = Parameters<NonNullable<ComponentProps<typeof ShapeSource>['onPress']>>[0];

async function listMarkerIds(source: ShapeSource, feature: Feature): Promise<string[]> {
  const leafCount: number | undefined = feature.properties?.point_count;
  if (leafCount === undefined) return [getMarkerId(feature)];
  const leaves: FeatureCollection = await source.getClusterLeaves(feature, leafCount, 0);
  return leaves.features.map(getMarkerId);
}

/** Memoized, because `ShapeSource` serializes all features on each render. */
export const MarkerSource = memo(function MarkerSource({
  markers,
  onMarkersPress,
}: Pick<MapViewProps, 'markers' | 'onMarkersPress'>): ReactElement {
  const sourceRef = useRef<ShapeSource>(null);

  function pressFeature({ features, coordinates: { longitude, latitude } }: PressEvent): void {
    const feature = findNearestFeature(features, fromGeoJsonPosition([longitude, latitude]));
    if (!feature || !sourceRef.current) return;
    // The lookup rejects if new markers have replaced the cluster, which makes the press obsolete.
    listMarkerIds(sourceRef.current, feature).then(onMarkersPress, () => undefined);
  }

  return (
    <>
      <Images>
        <Image name={SITE_IMAGE_NAME}>
          <View collapsable={false} className="self-start">
            <SiteSymbol />
          </View>
        </Image>
      </Images>
      <ShapeSource
        ref={sourceRef}
        id="markers"
        shape={toFeatureCollection(markers)}
        cluster
        clusterRadius={CLUSTER_DISTANCE_PX}
        clusterProperties={CLUSTER_PROPERTIES}
        // Finds at one position must stay a cluster at every zoom, or all but one are hidden.
        clusterMaxZoomLevel={MAX_ZOOM}
        maxZoomLevel={MAX_ZOOM + 1}
        onPress={pressFeature}
      >
        <CircleLayer id="findCircles" filter={HAS_NO_SITE} style={FIND_CIRCLE_STYLE} />
        <CircleLayer id="absenceCenters" filter={IS_ABSENCE} style={ABSENCE_CENTER_STYLE} />
        <SymbolLayer id="findCounts" filter={HAS_NO_SITE} style={FIND_COUNT_STYLE} />
        <SymbolLayer id="sites" filter={HAS_SITE} style={SITE_STYLE} />
      </ShapeSource>
    </>
  );
});
