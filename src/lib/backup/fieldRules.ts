/** Type guards for JSON values. yup takes 20 times as long, which is minutes for 100,000 finds. */
import { isCalendarDate, UUID_PATTERN } from '../attributes/attributeSchemas';
import type { AttributeValue, AttributeValues } from '../entities';

export type FieldRule<Value> = (value: unknown) => value is Value;

const MIN_TIMESTAMP_MS = Date.parse('0001-01-01T00:00:00Z');
const MAX_TIMESTAMP_MS = Date.parse('9999-12-31T00:00:00Z');
const MINUTES_PER_DAY = 24 * 60;

export function isText(value: unknown): value is string {
  return typeof value === 'string';
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function isNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function isInteger(value: unknown): value is number {
  return Number.isSafeInteger(value);
}

export function isCount(value: unknown): value is number {
  return isInteger(value) && value >= 0;
}

export function isId(value: unknown): value is string {
  return isText(value) && UUID_PATTERN.test(value);
}

export function isLatitude(value: unknown): value is number {
  return isNumber(value) && Math.abs(value) <= 90;
}

export function isLongitude(value: unknown): value is number {
  return isNumber(value) && Math.abs(value) <= 180;
}

export function isTimestamp(value: unknown): value is number {
  return isInteger(value) && value >= MIN_TIMESTAMP_MS && value <= MAX_TIMESTAMP_MS;
}

export function isUtcOffset(value: unknown): value is number {
  return isInteger(value) && Math.abs(value) < MINUTES_PER_DAY;
}

export function isDateText(value: unknown): value is string {
  return isText(value) && isCalendarDate(value);
}

export function isTextList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(isText);
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isAttributeValue(value: unknown): value is AttributeValue {
  return isText(value) || isNumber(value) || isBoolean(value);
}

export function isAttributeValues(value: unknown): value is AttributeValues {
  return (
    isObject(value) &&
    Object.keys(value).every(isId) &&
    Object.values(value).every(isAttributeValue)
  );
}

export function allowNull<Value>(isValid: FieldRule<Value>): FieldRule<Value | null> {
  return (value): value is Value | null => value === null || isValid(value);
}

export function allowOnly<const Value>(options: readonly Value[]): FieldRule<Value> {
  return (value): value is Value => options.includes(value as Value);
}
