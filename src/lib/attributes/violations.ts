import type { TFunction } from 'i18next';
import { type Schema, type ValidateOptions, ValidationError } from 'yup';

/** The yup rules of attributes and templates use these codes as their messages. */
const VIOLATION_CODES = [
  'invalid',
  'required',
  'tooLong',
  'untrimmed',
  'keyFormat',
  'duplicateKey',
  'duplicateId',
  'duplicateName',
  'noOptions',
  'tooManyOptions',
  'optionFormat',
  'duplicateOption',
  'unknownOption',
  'notNumber',
  'notInteger',
  'outOfRange',
  'reversedRange',
  'tooManyAttributes',
] as const;

export interface Violation {
  code: (typeof VIOLATION_CODES)[number];
  /** The offending field, such as `attributes[2].key`. Empty for the value as a whole. */
  path: string;
  /** The limit that was exceeded, if the rule has one. */
  max?: number;
}

function toViolation({ message, path = '', params }: ValidationError): Violation {
  return {
    code: VIOLATION_CODES.find((code) => code === message) ?? 'invalid',
    path,
    max: typeof params?.max === 'number' ? params.max : undefined,
  };
}

/** Validates `value` without type coercion. */
export function listViolations(
  schema: Schema,
  value: unknown,
  options: ValidateOptions = {},
): Violation[] {
  try {
    schema.validateSync(value, { strict: true, disableStackTrace: true, ...options });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return (error.inner.length > 0 ? error.inner : [error]).map(toViolation);
  }
}

export function describeViolation({ code, max }: Violation, t: TFunction): string {
  return t(`violations.${code}`, { max });
}
