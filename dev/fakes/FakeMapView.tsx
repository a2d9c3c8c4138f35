import { type ReactElement, useLayoutEffect } from 'react';
import { GreyMap } from '~/components/map/GreyMap';
import type { MapViewProps } from '~/services/mapView';

/** Stands for a phone that gets no tiles. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { onTilesUnavailableChange } = props;
  useLayoutEffect(() => onTilesUnavailableChange(true), [onTilesUnavailableChange]);
  return <GreyMap {...props} />;
}
