import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CAMERA_ANIMATION_MS } from '~/lib/map/camera';
import { getDeltaX, toCoordinates, toWorldPoint, type WorldPoint } from '~/lib/map/projection';
import type { MapCameraStore } from '~/services/mapView';

/** The grey map's centre, as a `WorldPoint`, and its zoom. They change on the UI thread. */
export interface AnimatedCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
}

export function animateCamera(
  camera: AnimatedCamera,
  center: WorldPoint,
  zoom: number,
  durationMs: number,
): void {
  'worklet';
  const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
  camera.x.set(withTiming(camera.x.get() + getDeltaX(camera.x.get(), center.x), timing));
  camera.y.set(withTiming(center.y, timing));
  camera.zoom.set(withTiming(zoom, timing));
}

/** Returns a camera that follows the target of `cameraStore`, and reports each change to it. */
export function useAnimatedCamera(cameraStore: MapCameraStore): AnimatedCamera {
  const [initialCamera] = useState(() => cameraStore.getState().camera);
  const initialCenter = toWorldPoint(initialCamera);
  const x = useSharedValue(initialCenter.x);
  const y = useSharedValue(initialCenter.y);
  const zoom = useSharedValue(initialCamera.zoom);
  const animatedCamera = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);

  const reportCamera = useCallback(
    (values: WorldPoint & { zoom: number }) =>
      cameraStore.setState({ camera: { ...toCoordinates(values), zoom: values.zoom } }),
    [cameraStore],
  );
  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (values, previousValues) => {
      if (previousValues) scheduleOnRN(reportCamera, values);
    },
  );

  useEffect(() => {
    let animationEndMs = 0;
    const unsubscribe = cameraStore.subscribe(({ targetCamera }, previousState) => {
      if (targetCamera === previousState.targetCamera) return;
      const center = toWorldPoint(targetCamera);
      animateCamera(animatedCamera, center, targetCamera.zoom, CAMERA_ANIMATION_MS);
      animationEndMs = Date.now() + CAMERA_ANIMATION_MS;
    });
    return () => {
      unsubscribe();
      // The map that replaces this one starts at `camera`, which must not stay between two targets.
      if (Date.now() < animationEndMs)
        cameraStore.setState(({ targetCamera }) => ({ camera: targetCamera }));
    };
  }, [cameraStore, animatedCamera]);

  return animatedCamera;
}
