import type { Attribute, AttributeType } from '../entities';

/** An attribute apart from its owner, position and timestamps: what is edited and shared. */
export type AttributeDefinition = Pick<
  Attribute,
  'id' | 'label' | 'key' | 'type' | 'required' | 'options' | 'unit' | 'min' | 'max'
>;

type AttributeOwner = Pick<Attribute, 'templateId' | 'findId'>;

export function isNumericType(type: AttributeType): boolean {
  return type === 'number' || type === 'integer';
}

export function isActiveAttribute({ deletedAt }: Attribute): boolean {
  return deletedAt === null;
}

/** Copies the fields of a definition, and empties those that its type does not use. */
export function toDefinition(source: AttributeDefinition): AttributeDefinition {
  const { id, label, key, type, required } = source;
  const isNumeric = isNumericType(type);
  return {
    id,
    label,
    key,
    type,
    required,
    options: type === 'choice' ? source.options : [],
    unit: (isNumeric && source.unit) || null,
    min: isNumeric ? source.min : null,
    max: isNumeric ? source.max : null,
  };
}

export function toAttributes(
  definitions: readonly AttributeDefinition[],
  owner: AttributeOwner,
  updatedAt: number,
): Attribute[] {
  return definitions.map((definition, order) => ({
    ...definition,
    ...owner,
    order,
    deletedAt: null,
    updatedAt,
  }));
}

/** Compares every field except the owner and `updatedAt`. */
export function isSameAttribute(first: Attribute, second: Attribute): boolean {
  return (
    first.order === second.order &&
    first.deletedAt === second.deletedAt &&
    JSON.stringify(toDefinition(first)) === JSON.stringify(toDefinition(second))
  );
}

/** Replaces the element that has the ID of `definition`, or appends `definition`. */
export function upsertDefinition(
  definitions: readonly AttributeDefinition[],
  definition: AttributeDefinition,
): AttributeDefinition[] {
  return definitions.some(({ id }) => id === definition.id)
    ? definitions.map((other) => (other.id === definition.id ? definition : other))
    : [...definitions, definition];
}

export function removeDefinition(
  definitions: readonly AttributeDefinition[],
  attributeId: string,
): AttributeDefinition[] {
  return definitions.filter(({ id }) => id !== attributeId);
}

export function moveDefinition(
  definitions: readonly AttributeDefinition[],
  fromIndex: number,
  toIndex: number,
): AttributeDefinition[] {
  const reordered = [...definitions];
  reordered.splice(Math.max(0, toIndex), 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}
