import type { Measurement } from '../entities';
import type { Range } from '../range';
import { getFraction } from './axis';

export type Sample = Pick<Measurement, 'at' | 'utcOffsetMinutes' | 'value'>;

export interface Point {
  x: number;
  y: number;
}

/** A drawing area. The ranges end `padding` inside its edges, so that no marker is clipped. */
export interface Viewport {
  width: number;
  height: number;
  padding: number;
  timeRange: Range;
  valueRange: Range;
}

export function projectTime({ width, padding, timeRange }: Viewport, at: number): number {
  return padding + getFraction(timeRange, at) * (width - 2 * padding);
}

export function projectValue({ height, padding, valueRange }: Viewport, value: number): number {
  return height - padding - getFraction(valueRange, value) * (height - 2 * padding);
}

export function projectSamples<Item extends Sample>(
  viewport: Viewport,
  samples: readonly Item[],
): (Item & Point)[] {
  return samples.map((sample) => ({
    ...sample,
    x: projectTime(viewport, sample.at),
    y: projectValue(viewport, sample.value),
  }));
}

/** Returns the `points` attribute of an SVG polyline. */
export function formatPolyline(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

export function findNearestPoint<Item extends Point>(
  points: readonly Item[],
  target: Point,
): Item | undefined {
  const distances = points.map(({ x, y }) => Math.hypot(x - target.x, y - target.y));
  return points[distances.indexOf(Math.min(...distances))];
}
