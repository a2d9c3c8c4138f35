import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { QueryView } from '~/components/ui/QueryView';
import { loadMapContent, type MapContent } from '~/db/mapMarkers';
import { useQuery } from '~/hooks/useQuery';
import type { Identification } from '~/lib/entities';
import type { MapSize } from '~/lib/map/camera';
import { EmptyMapHint } from './EmptyMapHint';
import { ExcursionSheet } from './ExcursionSheet';
import { Legend } from './Legend';
import { MapLayout } from './MapLayout';
import { MarkerListSheet } from './MarkerListSheet';
import { MeasuredView } from './MeasuredView';
import { SpeciesFilter } from './SpeciesFilter';
import { useCallout } from './useCallout';
import { useContentCamera } from './useContentCamera';
import { useFindPlacement } from './useFindPlacement';
import { useMarkerSelection } from './useMarkerSelection';

interface LoadedFindMapProps {
  content: MapContent;
  size: MapSize;
  speciesFilter: ReactElement;
}

function LoadedFindMap({ content, size, speciesFilter }: LoadedFindMapProps): ReactElement {
  const { markers, filter } = content;
  const cameraStore = useContentCamera(content, size);
  const { selectedMarkers, pressMarkers, clearSelection } = useMarkerSelection(
    markers,
    cameraStore,
    size,
  );
  const calloutMarker = selectedMarkers.length === 1 ? selectedMarkers[0] : undefined;
  const callout = useCallout(calloutMarker, cameraStore, size);
  const placement = useFindPlacement(filter.excursionId);

  return (
    <MapLayout
      size={size}
      cameraStore={cameraStore}
      markers={markers}
      callout={callout}
      onMarkersPress={pressMarkers}
      onBackgroundPress={clearSelection}
      onLongPress={placement.startPlacement}
    >
      <View pointerEvents="box-none" className="flex-row gap-2">
        {(content.legendEntries.length > 0 || filter.species) && speciesFilter}
        {markers.length > 0 && <Legend content={content} />}
      </View>
      {markers.length === 0 && <EmptyMapHint omittedFindCount={content.omittedFindCount} />}
      {selectedMarkers.length > 1 && (
        <MarkerListSheet markers={selectedMarkers} onClose={clearSelection} />
      )}
      {placement.needsExcursion && (
        <ExcursionSheet onSelect={placement.selectExcursion} onClose={placement.cancelPlacement} />
      )}
    </MapLayout>
  );
}

/** The finds and sites of one excursion, or of all if `excursionId` is null. */
export function FindMap({ excursionId }: { excursionId: string | null }): ReactElement {
  const [species, setSpecies] = useState<Identification | null>(null);
  const query = useQuery(loadMapContent, { excursionId, species });
  const speciesFilter = (
    <SpeciesFilter excursionId={excursionId} selectedSpecies={species} onSelect={setSpecies} />
  );
  return (
    <MeasuredView>
      {(size) => (
        <QueryView query={query}>
          {(content) => (
            <LoadedFindMap content={content} size={size} speciesFilter={speciesFilter} />
          )}
        </QueryView>
      )}
    </MeasuredView>
  );
}
