import { Image } from 'expo-image';
import { type ReactElement, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraService, ViewfinderProps } from '~/services/camera';
import { SAMPLE_PICTURE_NAMES } from '../records/samplePictures';
import type { FakeEnvironment } from './simulation';

/** Larger than a stored photo, so that the preview has to resize it. */
const CAPTURE_SIZE = { width: 1728, height: 2304 };
const MAX_MAGNIFICATION = 3;

/** Draws the centre of the picture as the viewfinder shows it, and returns a `blob:` URI. */
async function renderCapture(pictureUri: string, magnification: number): Promise<string> {
  const picture = await createImageBitmap(await (await fetch(pictureUri)).blob());
  const canvas = new OffscreenCanvas(CAPTURE_SIZE.width, CAPTURE_SIZE.height);
  const height = canvas.height * magnification;
  const width = (height * picture.width) / picture.height;
  canvas
    .getContext('2d')
    ?.drawImage(picture, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

/** Shows a sample picture, and the next one after each capture. */
function FakeViewfinder({ ref, zoom, onReady, onError }: ViewfinderProps): ReactElement {
  const [captureCount, setCaptureCount] = useState(0);
  const uri = `/pictures/${SAMPLE_PICTURE_NAMES[captureCount % SAMPLE_PICTURE_NAMES.length]}`;
  const magnification = MAX_MAGNIFICATION ** zoom;
  useImperativeHandle(ref, () => ({
    async captureImage() {
      const captureUri = await renderCapture(uri, magnification);
      setCaptureCount(captureCount + 1);
      return captureUri;
    },
  }));
  return (
    <Image
      source={{ uri }}
      style={[StyleSheet.absoluteFill, { transform: [{ scale: magnification }] }]}
      onLoad={onReady}
      onError={({ error }) => onError(error)}
    />
  );
}

export function createFakeCamera({ simulation }: FakeEnvironment): CameraService {
  const hasPermission = async (): Promise<boolean> => simulation.getState().isCameraAllowed;
  return { hasPermission, requestPermission: hasPermission, Viewfinder: FakeViewfinder };
}
