import { useCallback, useMemo } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampValue } from '~/lib/clampValue';
import { CAMERA_ANIMATION_MS, clampZoom, type MapSize } from '~/lib/map/camera';
import { getWorldSizePx, toCoordinates, type WorldPoint } from '~/lib/map/projection';
import type { MapViewProps } from '~/services/mapView';
import { animateCamera, type AnimatedCamera } from './useAnimatedCamera';

const FLING_DURATION_MS = 600;
/** A cubic ease-out starts at three times its mean speed, so this continues the finger's speed. */
const FLING_DISTANCE_PER_VELOCITY_S = FLING_DURATION_MS / 3_000;
const MIN_FLING_VELOCITY_PX_PER_S = 300;
const MAX_TAP_DISTANCE_PX = 24;
const PRESS_SUPPRESSION_MS = 100;

interface MapGestures {
  gesture: ComposedGesture;
  /** A marker moves with the pointer, so a mouse that drags it also presses it on release. */
  isPressSuppressed: () => boolean;
}

/** Returns the point that lies `xPx` east and `yPx` south of the centre of `camera`. */
function getOffsetPoint(camera: AnimatedCamera, xPx: number, yPx: number): WorldPoint {
  'worklet';
  const worldSizePx = getWorldSizePx(camera.zoom.get());
  return {
    x: camera.x.get() + xPx / worldSizePx,
    y: clampValue(camera.y.get() + yPx / worldSizePx, 0, 1),
  };
}

/** Returns the centre at which the point at offset `xPx`, `yPx` stays in position at `zoom`. */
function getZoomCenter(camera: AnimatedCamera, xPx: number, yPx: number, zoom: number): WorldPoint {
  'worklet';
  const factor = 1 - 2 ** (camera.zoom.get() - zoom);
  return getOffsetPoint(camera, xPx * factor, yPx * factor);
}

function setCenter(camera: AnimatedCamera, center: WorldPoint): void {
  'worklet';
  camera.x.set(center.x);
  camera.y.set(center.y);
}

function createPanGesture(camera: AnimatedCamera, endedAtMs: SharedValue<number>): PanGesture {
  return Gesture.Pan()
    .averageTouches(true)
    .onStart(() => cancelAnimation(camera.zoom))
    .onChange(({ changeX, changeY }) =>
      setCenter(camera, getOffsetPoint(camera, -changeX, -changeY)),
    )
    .onEnd(({ velocityX, velocityY }) => {
      endedAtMs.set(Date.now());
      if (Math.hypot(velocityX, velocityY) < MIN_FLING_VELOCITY_PX_PER_S) return;
      const factor = -FLING_DISTANCE_PER_VELOCITY_S;
      const center = getOffsetPoint(camera, velocityX * factor, velocityY * factor);
      animateCamera(camera, center, camera.zoom.get(), FLING_DURATION_MS);
    });
}

/** Pan with momentum, pinch, double tap and long press. All run on the UI thread. */
export function useMapGestures(
  camera: AnimatedCamera,
  { width, height }: MapSize,
  onLongPress: MapViewProps['onLongPress'],
): MapGestures {
  const panEndedAtMs = useSharedValue(0);

  const gesture = useMemo(() => {
    const reportLongPress = (point: WorldPoint): void => onLongPress?.(toCoordinates(point));
    const pan = createPanGesture(camera, panEndedAtMs);
    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
      const zoom = clampZoom(camera.zoom.get() + Math.log2(scaleChange));
      setCenter(camera, getZoomCenter(camera, focalX - width / 2, focalY - height / 2, zoom));
      camera.zoom.set(zoom);
    });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE_PX)
      .onStart(({ x, y }) => {
        const zoom = clampZoom(camera.zoom.get() + 1);
        const center = getZoomCenter(camera, x - width / 2, y - height / 2, zoom);
        animateCamera(camera, center, zoom, CAMERA_ANIMATION_MS);
      });
    const longPress = Gesture.LongPress()
      .enabled(onLongPress !== undefined)
      .onStart(({ x, y }) =>
        scheduleOnRN(reportLongPress, getOffsetPoint(camera, x - width / 2, y - height / 2)),
      );
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap, longPress);
  }, [camera, width, height, onLongPress, panEndedAtMs]);

  const isPressSuppressed = useCallback(
    () => Date.now() - panEndedAtMs.get() < PRESS_SUPPRESSION_MS,
    [panEndedAtMs],
  );
  return { gesture, isPressSuppressed };
}
