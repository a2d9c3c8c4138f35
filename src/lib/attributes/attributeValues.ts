import type { AttributeType, AttributeValue, AttributeValues } from '../entities';
import { parseDecimal } from '../numbers';
import { type AttributeDefinition, isNumericType } from './attributeDefinition';
import { createValueSchema } from './attributeSchemas';
import { listViolations, type Violation } from './violations';

/** The content of a field. A number that the user typed is still text; undefined is unanswered. */
export type AttributeInput = AttributeValue | undefined;

/** Inputs by attribute ID. */
export type AttributeInputs = Record<string, AttributeInput>;

export interface ValueContext {
  /** The values of the saved find, which stay valid whatever the template has become since. */
  savedValues: AttributeValues | null;
  /** An absence has nothing to describe, so it needs no required values. */
  isAbsence: boolean;
  /** The saved find is an absence, so its required values were never asked for. */
  wasAbsence: boolean;
}

export const NEW_FIND_CONTEXT: ValueContext = {
  savedValues: null,
  isAbsence: false,
  wasAbsence: false,
};

/** Returns undefined for blank `text`, and NaN if it is no number of `type`. */
export function parseNumberInput(text: string, type: AttributeType): number | undefined {
  if (text.trim() === '') return undefined;
  // In an integer, `1.000` means a thousand and must not be read as 1.
  if (type === 'integer' && /[.,]/.test(text)) return NaN;
  return parseDecimal(text) ?? NaN;
}

function parseInput({ type }: AttributeDefinition, input: AttributeInput): AttributeInput {
  if (typeof input !== 'string') return input;
  return isNumericType(type) ? parseNumberInput(input, type) : input.trim() || undefined;
}

export function validateInput(
  attribute: AttributeDefinition,
  input: AttributeInput,
  { savedValues, isAbsence, wasAbsence }: ValueContext,
): Violation | null {
  const value = parseInput(attribute, input);
  const isUnchanged = savedValues !== null && value === savedValues[attribute.id];
  const isExempt = value === undefined ? isAbsence || (isUnchanged && !wasAbsence) : isUnchanged;
  return isExempt ? null : (listViolations(createValueSchema(attribute), value)[0] ?? null);
}

/** Returns the ID of the first of `attributes` whose input is invalid. */
export function findInvalidAttributeId(
  attributes: readonly AttributeDefinition[],
  inputs: AttributeInputs,
  context: ValueContext,
): string | undefined {
  return attributes.find((attribute) => validateInput(attribute, inputs[attribute.id], context))
    ?.id;
}

/** Converts the valid `inputs` of `attributes`. Any other input gives its value in `savedValues`. */
export function toAttributeValues(
  attributes: readonly AttributeDefinition[],
  inputs: AttributeInputs,
  savedValues: AttributeValues | null,
): AttributeValues {
  const values: AttributeValues = {};
  for (const [attributeId, input] of Object.entries(inputs)) {
    if (input === undefined) continue;
    const attribute = attributes.find(({ id }) => id === attributeId);
    const value = attribute ? parseInput(attribute, input) : savedValues?.[attributeId];
    if (value !== undefined) values[attributeId] = value;
  }
  return values;
}
