import { type LayoutChangeEvent, View } from 'react-native';
import { ErrorNotice } from '~/components/ErrorNotice';
import { FLOATING_SHADOW } from '~/components/ui/theme';
import { listMarkerRecords } from '~/db/mapLists';
import { useQuery } from '~/hooks/useQuery';
import { getCalloutPadding, getCalloutWidth } from '~/lib/map/calloutLayout';
import { type MapSize, panIntoView } from '~/lib/map/camera';
import type { MapMarker } from '~/lib/map/markers';
import type { MapCallout, MapCameraStore } from '~/services/mapView';
import { MarkerRecordRow } from './MarkerRecordRow';
import { useOpenRecord } from './useOpenRecord';

/** Returns the callout of `marker` once its record has loaded, so that it never has zero size. */
export function useCallout(
  marker: MapMarker | undefined,
  cameraStore: MapCameraStore,
  size: MapSize,
): MapCallout | undefined {
  const openRecord = useOpenRecord();
  const query = useQuery(listMarkerRecords, marker ? [marker.id] : [], 1);
  const record = query.data?.find(({ id }) => id === marker?.id);
  if (!marker || (!record && query.status !== 'error')) return undefined;

  const panCalloutIntoView = ({ nativeEvent }: LayoutChangeEvent): void => {
    const padding = getCalloutPadding(size, nativeEvent.layout.height);
    cameraStore.setState(({ camera }) => ({
      targetCamera: panIntoView(camera, marker, size, padding),
    }));
  };
  const width = getCalloutWidth(size);
  const content = (
    <View
      collapsable={false}
      pointerEvents="box-none"
      className="pb-6"
      style={{ width }}
      onLayout={panCalloutIntoView}
    >
      <View
        testID="callout"
        aria-live="polite"
        className="overflow-hidden rounded-2xl border border-outline bg-surface"
        style={FLOATING_SHADOW}
      >
        {record && <MarkerRecordRow record={record} className="p-2.5" onPress={openRecord} />}
        {query.status === 'error' && <ErrorNotice error={query.error} />}
      </View>
    </View>
  );
  return { marker, width, content };
}
