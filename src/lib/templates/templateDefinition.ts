import { array, number, object } from 'yup';
import { type AttributeDefinition, toDefinition } from '../attributes/attributeDefinition';
import { attributeSchema, idSchema, labelSchema } from '../attributes/attributeSchemas';
import { listViolations, type Violation } from '../attributes/violations';
import { createId } from '../ids';
import { TemplateError } from './templateError';

export const MAX_ATTRIBUTE_COUNT = 200;
const MAX_VERSION = 1_000_000_000;

/** A template with the attributes that its form shows, in form order. */
export interface TemplateDefinition {
  id: string;
  name: string;
  version: number;
  attributes: AttributeDefinition[];
}

const templateSchema = object({
  id: idSchema,
  name: labelSchema,
  version: number().integer().min(1).max(MAX_VERSION).default(1),
  attributes: array(attributeSchema)
    .required('required')
    .max(MAX_ATTRIBUTE_COUNT, 'tooManyAttributes'),
});

function findDuplicate(
  attributes: readonly AttributeDefinition[],
  field: 'id' | 'key',
): Violation | undefined {
  const values = attributes.map((attribute) => attribute[field]);
  const duplicateIndex = values.findIndex((value, index) => values.indexOf(value) < index);
  if (duplicateIndex === -1) return undefined;
  const code = field === 'id' ? 'duplicateId' : 'duplicateKey';
  return { code, path: `attributes[${duplicateIndex}].${field}` };
}

function rejectViolation(violation: Violation | undefined): void {
  if (violation) throw new TemplateError({ code: 'invalid', violation });
}

/** Validates `source`, fills in defaults and drops unknown fields. Throws a `TemplateError`. */
export function parseTemplateDefinition(source: object): TemplateDefinition {
  rejectViolation(listViolations(templateSchema, source)[0]);
  // yup's `cast` throws on an unknown field that is named like a property of Object.
  const {
    id,
    name,
    version,
    attributes: sourceAttributes,
  } = { ...templateSchema.getDefault(), ...(source as TemplateDefinition) };
  const attributes = sourceAttributes.map((attribute) =>
    toDefinition({ ...attributeSchema.getDefault(), ...attribute }),
  );
  rejectViolation(findDuplicate(attributes, 'key') ?? findDuplicate(attributes, 'id'));
  return { id, name, version, attributes };
}

export function copyWithNewIds(definition: TemplateDefinition): TemplateDefinition {
  const attributes = definition.attributes.map((attribute) => ({ ...attribute, id: createId() }));
  return { ...definition, id: createId(), attributes };
}
