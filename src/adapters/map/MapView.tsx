import { type ReactElement, useEffect } from 'react';
import { GreyMap } from '~/components/map/GreyMap';
import type { MapViewProps } from '~/services/mapView';
import { MapboxMap } from './MapboxMap';
import { useMapLoadState } from './useMapLoadState';

function SingleStyleMapView(props: MapViewProps): ReactElement {
  const { isFocused, onTilesUnavailableChange } = props;
  const { isMapboxMounted, isStyleLoaded, areTilesUnavailable, loadHandlers } =
    useMapLoadState(isFocused);
  useEffect(
    () => onTilesUnavailableChange(areTilesUnavailable),
    [onTilesUnavailableChange, areTilesUnavailable],
  );
  return (
    <>
      {isMapboxMounted && (
        <MapboxMap {...props} isStyleLoaded={isStyleLoaded} loadHandlers={loadHandlers} />
      )}
      {!isStyleLoaded && <GreyMap {...props} />}
    </>
  );
}

/** Mapbox's load events do not name their style, so each style gets its own map and load state. */
export function MapView(props: MapViewProps): ReactElement {
  return <SingleStyleMapView key={props.mapStyle} {...props} />;
}
