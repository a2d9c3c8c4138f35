import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useThrottledCamera } from '~/components/map/useThrottledCamera';
import { Button } from '~/components/ui/Button';
import { QueryView } from '~/components/ui/QueryView';
import { Footer, Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import type { SqlReader } from '~/db/connection';
import { getLatestFindCoordinates, loadMapContent } from '~/db/mapMarkers';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { useSetting } from '~/hooks/useSettings';
import type { Coordinates } from '~/lib/entities';
import { DEFAULT_CAMERA, getDetailCamera } from '~/lib/map/camera';
import { type MapMarker, selectMarkers } from '~/lib/map/markers';
import { normalizeCoordinates } from '~/lib/map/projection';
import { formatCoordinates } from '~/lib/position/formatCoordinates';
import type { RootScreenProps } from '~/navigation/types';
import type { MapCameraStore } from '~/services/mapView';
import { useStores } from '~/stores/context';
import { Crosshair } from './Crosshair';
import { MapLayout } from './MapLayout';
import { MeasuredView } from './MeasuredView';
import { useCameraStore } from './useCameraStore';

interface PickerData {
  /** All finds and sites, which are the only landmarks on the grey map. */
  markers: MapMarker[];
  initialCenter: Coordinates | null;
}

async function loadPickerData(
  reader: SqlReader,
  initialCoordinates: Coordinates | null,
): Promise<PickerData> {
  const { markers } = await loadMapContent(reader, { excursionId: null, species: null });
  return { markers, initialCenter: initialCoordinates ?? (await getLatestFindCoordinates(reader)) };
}

function CenterCoordinates({ cameraStore }: { cameraStore: MapCameraStore }): ReactElement {
  const camera = useThrottledCamera(cameraStore);
  const coordFormat = useSetting('coordFormat');
  const language = useLanguage();
  return (
    <Text testID="centerCoordinates" weight="semibold" className="text-center">
      {formatCoordinates(normalizeCoordinates(camera), coordFormat, language)}
    </Text>
  );
}

interface PositionPickerProps extends PickerData {
  onSubmit: (coordinates: Coordinates) => void;
}

function PositionPicker({ markers, initialCenter, onSubmit }: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const cameraStore = useCameraStore(() =>
    initialCenter ? getDetailCamera(initialCenter) : DEFAULT_CAMERA,
  );
  const centerOnMarker = useCallback(
    (markerIds: string[]) => {
      const [marker] = selectMarkers(markers, markerIds);
      const { zoom } = cameraStore.getState().camera;
      if (marker) cameraStore.setState({ targetCamera: getDetailCamera(marker, zoom) });
    },
    [markers, cameraStore],
  );
  return (
    <>
      <MeasuredView>
        {(size) => (
          <>
            <MapLayout
              size={size}
              cameraStore={cameraStore}
              markers={markers}
              onMarkersPress={centerOnMarker}
            />
            <Crosshair />
          </>
        )}
      </MeasuredView>
      <Footer>
        <CenterCoordinates cameraStore={cameraStore} />
        <Button
          label={t('map.picker.submit')}
          onPress={() => onSubmit(normalizeCoordinates(cameraStore.getState().camera))}
        />
      </Footer>
    </>
  );
}

export function PositionPickerScreen({
  navigation,
  route,
}: RootScreenProps<'PositionPicker'>): ReactElement {
  const { t } = useTranslation();
  const { screenResults } = useStores();
  const query = useQuery(loadPickerData, route.params.initialCoordinates);

  function submitPosition(coordinates: Coordinates): void {
    if (screenResults.submitResult('PositionPicker', coordinates)) navigation.goBack();
  }

  return (
    <Screen title={t('map.picker.title')} subtitle={t('map.picker.hint')} dismissal="close">
      <QueryView query={query}>
        {(data) => <PositionPicker {...data} onSubmit={submitPosition} />}
      </QueryView>
    </Screen>
  );
}
