import {
  type AttributeDefinition,
  isActiveAttribute,
  removeDefinition,
  upsertDefinition,
} from '../attributes/attributeDefinition';
import type { AttributeEditorResult } from '../attributes/attributeEditorResult';
import type { AttributeInputs } from '../attributes/attributeValues';
import type { Attribute, AttributeValues } from '../entities';

/** The part of a find's draft that its attribute fields edit. */
export interface FindAttributeState {
  values: AttributeInputs;
  /** The attributes that belong to this find alone. */
  ownAttributes: AttributeDefinition[];
  /**
   * By attribute ID. Saving carries the value to the next finds if true, and releases the
   * excursion's lock if false. A lock without an entry is left unchanged.
   */
  lockStates: Record<string, boolean>;
}

/** Lists the fields of a find's form. An own attribute hides the template's one with its key. */
export function listFormAttributes(
  templateAttributes: readonly Attribute[],
  ownAttributes: readonly AttributeDefinition[],
): AttributeDefinition[] {
  const ownKeys = new Set(ownAttributes.map(({ key }) => key));
  return [
    ...templateAttributes.filter(isActiveAttribute).filter(({ key }) => !ownKeys.has(key)),
    ...ownAttributes,
  ];
}

/**
 * Without an entry in `lockStates`, a lock is closed only while the field holds the locked value.
 * Correcting a saved find therefore does not change what the next finds get.
 */
export function isAttributeLocked(
  { values, lockStates }: FindAttributeState,
  lockedValues: AttributeValues,
  attributeId: string,
): boolean {
  const input = values[attributeId];
  return lockStates[attributeId] ?? (input !== undefined && input === lockedValues[attributeId]);
}

/** Returns the changes that add, replace or remove an own attribute. Removal drops its value. */
export function editOwnAttribute(
  { ownAttributes, values }: FindAttributeState,
  result: AttributeEditorResult,
): Partial<FindAttributeState> {
  if (result.action === 'save') {
    return { ownAttributes: upsertDefinition(ownAttributes, result.attribute) };
  }
  return {
    ownAttributes: removeDefinition(ownAttributes, result.attributeId),
    values: { ...values, [result.attributeId]: undefined },
  };
}
