import type { Coordinates } from '~/lib/entities';

export type MapRoutes = {
  PositionPicker: { initialCoordinates: Coordinates | null };
};

// TODO: not implemented yet.
export const mapRoutes = <></>;
