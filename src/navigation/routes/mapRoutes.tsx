import type { Coordinates } from '~/lib/entities';
import { PositionPickerScreen } from '~/screens/map/PositionPickerScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type MapRoutes = {
  PositionPicker: { initialCoordinates: Coordinates | null };
};

export const mapRoutes = (
  <Stack.Screen
    name="PositionPicker"
    component={PositionPickerScreen}
    // The swipe that closes a screen on iOS would compete with panning the map.
    options={{ ...FORM_OPTIONS, gestureEnabled: false }}
  />
);
