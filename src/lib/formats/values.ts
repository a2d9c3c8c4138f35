import type { AttributeValue, Find } from '../entities';
import { toFixedNotation } from '../numbers';
import { toIsoString } from '../time/localTime';

/** Darwin Core's separator for several values in one cell. */
export const LIST_SEPARATOR = ' | ';

/** About a millimetre. Schema validators limit the digits of a decimal. */
const DEGREE_DECIMALS = 8;
const METRE_DECIMALS = 2;
const MIN_ACCURACY_M = 0.01;

export function roundDegrees(degrees: number): number;
export function roundDegrees(degrees: number | null): number | null;
export function roundDegrees(degrees: number | null): number | null {
  return degrees === null ? null : Number(degrees.toFixed(DEGREE_DECIMALS));
}

export function roundMetres(metres: number | null): number | null {
  return metres === null ? null : Number(metres.toFixed(METRE_DECIMALS));
}

/** Never returns 0, which Darwin Core forbids as an uncertainty. */
export function roundAccuracy(accuracyM: number | null): number | null {
  if (accuracyM === null || accuracyM <= 0) return null;
  return roundMetres(Math.max(accuracyM, MIN_ACCURACY_M));
}

export function serializeTime(timestampMs: number, utcOffsetMinutes: number): string {
  return toIsoString({ timestampMs, utcOffsetMinutes });
}

export function serializeValue(value: AttributeValue): string {
  return typeof value === 'number' ? toFixedNotation(value) : String(value);
}

export function getOccurrenceStatus({ count }: Pick<Find, 'count'>): 'present' | 'absent' {
  return count === 0 ? 'absent' : 'present';
}
