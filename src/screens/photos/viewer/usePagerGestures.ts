import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  constrainZoom,
  getSwipeStep,
  NO_ZOOM,
  scaleZoom,
  type Zoom,
} from '~/lib/photos/pagerGeometry';
import type { Size } from '~/lib/photos/photoSize';
import type { Page } from './useSlideshow';

const TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };
const DOUBLE_TAP_SCALE = 3;

interface PagerGestureOptions extends Page {
  photoSize: Size;
  viewport: Size;
  canSwipe: boolean;
  onStep: (step: number) => void;
  onTap: () => void;
  /** Reports whether the photo is being dragged or is zoomed in. */
  onInteractionChange: (isInteracting: boolean) => void;
}

interface PagerGestures {
  gesture: ComposedGesture;
  /** The page number at the centre of the viewport; fractional while the pages move. */
  scrollPosition: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  /** Zooms in on a point of the viewport, or out again. */
  toggleZoom(x: number, y: number): void;
}

export function usePagerGestures({
  photoId,
  pageNumber,
  photoSize,
  viewport,
  canSwipe,
  onStep,
  onTap,
  onInteractionChange,
}: PagerGestureOptions): PagerGestures {
  const scrollPosition = useSharedValue(pageNumber);
  const zoom = useSharedValue(NO_ZOOM);
  const isDragging = useSharedValue(false);

  useEffect(() => scrollPosition.set(withTiming(pageNumber, TIMING)), [scrollPosition, pageNumber]);
  useEffect(() => zoom.set(NO_ZOOM), [zoom, photoId]);
  useAnimatedReaction(
    () => isDragging.get() || zoom.get().scale > 1,
    (isInteracting, wasInteracting) => {
      if (isInteracting !== wasInteracting) scheduleOnRN(onInteractionChange, isInteracting);
    },
  );

  function getScaledZoom(factor: number, x: number, y: number): Zoom {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return constrainZoom(scaleZoom(zoom.get(), factor, focus), photoSize, viewport);
  }

  function toggleZoom(x: number, y: number): void {
    'worklet';
    const target = zoom.get().scale > 1 ? NO_ZOOM : getScaledZoom(DOUBLE_TAP_SCALE, x, y);
    zoom.set(withTiming(target, TIMING));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(getScaledZoom(scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onStart(() => isDragging.set(true))
    .onChange(({ changeX, changeY, translationX }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) {
        zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, photoSize, viewport));
      } else if (canSwipe) {
        scrollPosition.set(pageNumber - translationX / viewport.width);
      }
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isSwipe = isCompleted && canSwipe && zoom.get().scale === 1;
      const step = isSwipe ? getSwipeStep(translationX, velocityX, viewport.width) : 0;
      scrollPosition.set(withTiming(pageNumber + step, TIMING));
      isDragging.set(false);
      if (step !== 0) scheduleOnRN(onStep, step);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(({ x, y }) => toggleZoom(x, y));
  const singleTap = Gesture.Tap().onStart(() => scheduleOnRN(onTap));

  const gesture = Gesture.Race(pinch, pan, Gesture.Exclusive(doubleTap, singleTap));
  return { gesture, scrollPosition, zoom, toggleZoom };
}
