import type { Attribute, AttributeValue, AttributeValues } from '../entities';

export interface AttributeColumn extends Pick<Attribute, 'key' | 'label' | 'type' | 'unit'> {
  /** The key, with a numbered suffix if an earlier column has that key. */
  name: string;
  index: number;
}

/** Columns by column ID, in column order. */
export type AttributeColumns = ReadonlyMap<string, AttributeColumn>;

export type AttributesById = ReadonlyMap<string, Attribute>;

interface RecordedValue {
  attribute: Attribute;
  value: AttributeValue;
}

/** Attributes with equal key, type and unit share the columns of each `valueIndex`. */
export function getColumnId({ key, type, unit }: Attribute, valueIndex = 0): string {
  return `${valueIndex}:${key}:${type}:${unit ?? ''}`;
}

/** Ranks first the attribute that the find's form shows: its own, and never a deleted one. */
function getPrecedence({ deletedAt, findId }: Attribute): number {
  if (deletedAt !== null) return 2;
  return findId === null ? 1 : 0;
}

/**
 * Keys a find's `values` by column ID. If two attributes that share a column have different values
 * in this find, the second value gets a column of its own.
 */
export function assignColumnIds(
  values: AttributeValues,
  attributesById: AttributesById,
): Map<string, RecordedValue> {
  const recordedValues = Object.entries(values)
    .flatMap(([id, value]) => {
      const attribute = attributesById.get(id);
      return attribute ? [{ attribute, value }] : [];
    })
    .sort((first, second) => getPrecedence(first.attribute) - getPrecedence(second.attribute));

  const valuesByColumnId = new Map<string, RecordedValue>();
  function assignValue(recorded: RecordedValue, valueIndex: number): void {
    const columnId = getColumnId(recorded.attribute, valueIndex);
    const assigned = valuesByColumnId.get(columnId);
    if (!assigned) valuesByColumnId.set(columnId, recorded);
    else if (assigned.value !== recorded.value) assignValue(recorded, valueIndex + 1);
  }
  recordedValues.forEach((recorded) => assignValue(recorded, 0));
  return valuesByColumnId;
}

/** Gives each column a unique name. A suffixed name never equals another attribute's key. */
export function nameColumns(
  attributesByColumnId: ReadonlyMap<string, Attribute>,
): AttributeColumns {
  const reservedNames = new Set([...attributesByColumnId.values()].map(({ key }) => key));
  const usedKeys = new Set<string>();
  const columns = new Map<string, AttributeColumn>();
  for (const [columnId, { key, label, type, unit }] of attributesByColumnId) {
    let name = key;
    for (let suffix = 2; usedKeys.has(key) && reservedNames.has(name); suffix += 1)
      name = `${key}_${suffix}`;
    usedKeys.add(key);
    reservedNames.add(name);
    columns.set(columnId, { name, index: columns.size, key, label, type, unit });
  }
  return columns;
}

/** Returns a find's `values` by column, in column order. */
export function getColumnValues(
  values: AttributeValues,
  attributesById: AttributesById,
  columns: AttributeColumns,
): Map<AttributeColumn, AttributeValue> {
  const entries = [...assignColumnIds(values, attributesById)].flatMap(([columnId, { value }]) => {
    const column = columns.get(columnId);
    return column ? [[column, value] as const] : [];
  });
  return new Map(entries.sort(([first], [second]) => first.index - second.index));
}
