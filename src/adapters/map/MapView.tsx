import { type ReactElement, useEffect, useState } from 'react';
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
  // A covered map keeps its style, so that a changed setting does not reload every map at once.
  const [mapStyle, setMapStyle] = useState(props.mapStyle);
  if (props.isFocused && props.mapStyle !== mapStyle) setMapStyle(props.mapStyle);
  return <SingleStyleMapView key={mapStyle} {...props} mapStyle={mapStyle} />;
}
