import { getRange, type Range } from '../range';

export interface Axis extends Range {
  ticks: number[];
}

const STEP_MULTIPLIERS = [1, 2, 5];
const VALUE_INTERVAL_COUNT = 4;
const DOUBLE_PRECISION_DIGITS = 15;

/** Returns the smallest step of 1, 2 or 5 times a power of ten that is at least `minStep`. */
export function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * (STEP_MULTIPLIERS.find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Lists the multiples of `step` from the last at or below `min` to the first at or above `max`. */
export function listEnclosingMultiples({ min, max }: Range, step: number): number[] {
  const firstIndex = Math.floor(min / step);
  const length = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Maps `value` to 0 at `min` and to 1 at `max`. A range without extent maps to 0.5. */
export function getFraction({ min, max }: Range, value: number): number {
  return min === max ? 0.5 : (value - min) / (max - min);
}

function padValue(value: number): Range {
  const padding = Math.abs(value) / 10 || 1;
  return { min: value - padding, max: value + padding };
}

/** Returns an axis that encloses `range`, with evenly spaced round ticks from end to end. */
export function createValueAxis(range: Range): Axis {
  const paddedRange = range.min === range.max ? padValue(range.min) : range;
  const step = getRoundStep((paddedRange.max - paddedRange.min) / VALUE_INTERVAL_COUNT);
  // Rounding removes the binary error of products such as 3 * 0.1.
  const ticks = listEnclosingMultiples(paddedRange, step).map((tick) =>
    Number(tick.toPrecision(DOUBLE_PRECISION_DIGITS)),
  );
  return { ...getRange(ticks), ticks };
}
