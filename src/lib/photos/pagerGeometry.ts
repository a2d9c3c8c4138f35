/** The `worklet` directives let gesture callbacks call these functions on the UI thread. */
import { clampValue } from '../clampValue';
import type { Size } from './photoSize';

const MAX_SCALE = 6;
const SWIPE_THRESHOLD_RATIO = 0.25;
/** A released swipe counts as if it continued for this long. */
const SWIPE_PROJECTION_S = 0.2;

/** An offset from the centre of the viewport. */
type Offset = { x: number; y: number };

export type Zoom = Offset & { scale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Wraps `index` into the range from 0 to `count` - 1. */
export function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

/** Returns 1 for a swipe to the next page, -1 for one to the previous page, and 0 otherwise. */
export function getSwipeStep(translationX: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const distance = translationX + velocityX * SWIPE_PROJECTION_S;
  const isReversed = distance * translationX < 0;
  if (isReversed || Math.abs(distance) < pageWidth * SWIPE_THRESHOLD_RATIO) return 0;
  return distance < 0 ? 1 : -1;
}

/** Multiplies the scale by `factor`, within its limits, and keeps `focus` at its position. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Offset): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
  };
}

/** Limits the offset so that no edge of a photo that overflows `viewport` moves into it. */
export function constrainZoom({ scale, x, y }: Zoom, photo: Size, viewport: Size): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  function constrainOffset(offset: number, edge: keyof Size): number {
    const limit = (photo[edge] * fitScale * scale - viewport[edge]) / 2;
    return limit > 0 ? clampValue(offset, -limit, limit) : 0;
  }
  return { scale, x: constrainOffset(x, 'width'), y: constrainOffset(y, 'height') };
}
