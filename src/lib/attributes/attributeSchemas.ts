/** The rules for attributes and their values, shared by the find form, the editor and the import. */
import {
  array,
  boolean,
  number,
  type NumberSchema,
  object,
  type Schema,
  string,
  type StringSchema,
} from 'yup';
import { ATTRIBUTE_TYPES, type AttributeType } from '../entities';
import { createId } from '../ids';
import type { AttributeDefinition } from './attributeDefinition';

export const MAX_LABEL_LENGTH = 120;
export const MAX_KEY_LENGTH = 60;
const MAX_UNIT_LENGTH = 30;
const MAX_OPTION_LENGTH = 200;
const MAX_OPTION_COUNT = 500;

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

function hasDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size < values.length;
}

function isValidOption(option: unknown): boolean {
  return (
    typeof option === 'string' && option.length <= MAX_OPTION_LENGTH && /^\S(.*\S)?$/.test(option)
  );
}

export function isCalendarDate(text = ''): boolean {
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().slice(0, 10) === text;
}

function createTextSchema(maxLength: number): StringSchema {
  return string().trim('untrimmed').max(maxLength, 'tooLong');
}

function createNumberSchema(type: AttributeType): NumberSchema {
  const message = type === 'integer' ? 'notInteger' : 'notNumber';
  const test = type === 'integer' ? Number.isSafeInteger : Number.isFinite;
  return number().typeError(message).test({ message, test, skipAbsent: true });
}

export const idSchema = string().matches(UUID_PATTERN, 'invalid').default(createId);

export const labelSchema = createTextSchema(MAX_LABEL_LENGTH).required('required');

const optionsSchema = array<object, string>()
  .default([])
  .when('type', {
    is: 'choice',
    then: (schema) =>
      schema
        .required('noOptions')
        .min(1, 'noOptions')
        .max(MAX_OPTION_COUNT, 'tooManyOptions')
        .test({
          message: 'optionFormat',
          params: { max: MAX_OPTION_LENGTH },
          test: (options) => options.every(isValidOption),
        })
        .test({ message: 'duplicateOption', test: (options) => !hasDuplicates(options) }),
  });

const boundSchema = number()
  .nullable()
  .default(null)
  .when('type', ([type], schema) => schema.concat(createNumberSchema(type).nullable()));

/** `context.usedKeys` lists the keys that other attributes of the form have. */
export const attributeSchema = object({
  id: idSchema,
  label: labelSchema,
  key: createTextSchema(MAX_KEY_LENGTH)
    .required('required')
    .matches(/^[a-z0-9_]*$/, 'keyFormat')
    .when('$usedKeys', ([usedKeys = []], schema) => schema.notOneOf(usedKeys, 'duplicateKey')),
  type: string().oneOf(ATTRIBUTE_TYPES, 'invalid').required('required'),
  required: boolean().default(false),
  options: optionsSchema,
  unit: createTextSchema(MAX_UNIT_LENGTH).nullable().default(null),
  min: boundSchema,
  max: boundSchema.test({
    message: 'reversedRange',
    test: (max, { parent }) => !((parent.min ?? -Infinity) > (max ?? Infinity)),
  }),
});

function createAnswerSchema({ type, options, min, max }: AttributeDefinition): Schema {
  switch (type) {
    case 'text':
      return string();
    case 'number':
    case 'integer':
      return createNumberSchema(type)
        .min(min ?? -Infinity, 'outOfRange')
        .max(max ?? Infinity, 'outOfRange');
    case 'choice':
      return string().oneOf(options, 'unknownOption');
    case 'boolean':
      return boolean();
    case 'date':
      return string().test({ message: 'invalid', skipAbsent: true, test: isCalendarDate });
  }
}

/** Returns the rules for a value of `attribute`. An unanswered attribute is undefined. */
export function createValueSchema(attribute: AttributeDefinition): Schema {
  const schema = createAnswerSchema(attribute);
  return attribute.required ? schema.defined('required') : schema;
}
