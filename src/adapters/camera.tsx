import { Camera, type CameraPictureOptions, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CameraService, ViewfinderProps } from '~/services/camera';

// The shutter sound would disturb animals.
const PICTURE_OPTIONS: CameraPictureOptions = { quality: 0.9, shutterSound: false };

/** iOS raises its largest digital zoom factor, which can exceed 100, to the power of `zoom`. */
const MAX_NATIVE_ZOOM = Platform.OS === 'ios' ? 0.5 : 1;

function Viewfinder({ ref, flashMode, zoom, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async captureImage() {
      const picture = await cameraRef.current?.takePictureAsync(PICTURE_OPTIONS);
      if (!picture) throw new Error('captureImage requires a mounted CameraView');
      // iOS discards the error of a failed write, as on a full disk, and resolves without `uri`.
      if (!picture.uri) throw new Error('ENOSPC: takePictureAsync wrote no file');
      return picture.uri;
    },
  }));
  // `autofocus` stays unset: its value "on" focuses once and then locks.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      flash={flashMode}
      zoom={zoom * MAX_NATIVE_ZOOM}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(message)}
    />
  );
}

export const camera: CameraService = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
