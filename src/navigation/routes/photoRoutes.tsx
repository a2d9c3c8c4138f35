import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PhotoOrder } from '~/db/photos';
import type { PhotoScope } from '~/lib/photos/pendingPhoto';
import { CameraScreen } from '~/screens/photos/camera/CameraScreen';
import { PhotoViewerScreen } from '~/screens/photos/viewer/PhotoViewerScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type PhotoRoutes = {
  Camera: PhotoScope;
  /** Without `photoId`, the viewer plays a slideshow from the first photo. */
  PhotoViewer: { scope: PhotoScope; order: PhotoOrder; photoId?: string };
};

// The back gesture of iOS would take over a swipe to the previous photo.
const VIEWER_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: 200,
  gestureEnabled: false,
};

export const photoRoutes = (
  <>
    <Stack.Screen name="Camera" component={CameraScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={VIEWER_OPTIONS} />
  </>
);
