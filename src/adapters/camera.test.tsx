import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { isStorageFullError } from '~/lib/errors';
import type { ViewfinderHandle } from '~/services/camera';
import { camera } from './camera';

/** Captures with a `CameraView` whose native side resolves with `picture`. */
function captureImage(picture: object) {
  CameraView.prototype.takePictureAsync = jest.fn().mockResolvedValue(picture);
  const ref = createRef<ViewfinderHandle>();
  render(
    <camera.Viewfinder
      ref={ref}
      flashMode="off"
      zoom={0}
      onReady={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return ref.current!.captureImage();
}

it('resolves with the URI of the picture', async () => {
  expect(await captureImage({ uri: 'file:///cache/a.jpg' })).toBe('file:///cache/a.jpg');
});

it('reports full storage if the picture has no file', async () => {
  const error = await captureImage({ width: 3024, height: 4032 }).catch((cause) => cause);

  expect(isStorageFullError(error)).toBe(true);
});
