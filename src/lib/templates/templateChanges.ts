import { type AttributeDefinition, toDefinition } from '../attributes/attributeDefinition';

type Definitions = readonly AttributeDefinition[];

/**
 * Lists the stored attributes whose values would be misread under `definitions`: their key, type
 * or unit changes, or another attribute takes their key.
 */
export function listRedefinedAttributes(
  storedAttributes: Definitions,
  definitions: Definitions,
): AttributeDefinition[] {
  const newKeys = definitions
    .filter(
      ({ id, key }) => !storedAttributes.some((stored) => stored.id === id && stored.key === key),
    )
    .map(({ key }) => key);
  return storedAttributes.filter((stored) => {
    const { key, type, unit } = definitions.find(({ id }) => id === stored.id) ?? stored;
    return (
      key !== stored.key || type !== stored.type || unit !== stored.unit || newKeys.includes(key)
    );
  });
}

/** Lists the stored attributes that are missing from `definitions` and whose key is still free. */
export function listRestorableAttributes(
  storedAttributes: Definitions,
  definitions: Definitions,
): AttributeDefinition[] {
  return storedAttributes
    .filter((stored) => !definitions.some(({ id, key }) => id === stored.id || key === stored.key))
    .map(toDefinition);
}

/**
 * Returns the stored attribute that `fileAttribute` updates: the one with its ID, or else the one
 * with its key, unless another of `fileAttributes` has that one's ID.
 */
export function findUpdatedAttribute(
  storedAttributes: Definitions,
  fileAttributes: Definitions,
  fileAttribute: AttributeDefinition,
): AttributeDefinition | undefined {
  return (
    storedAttributes.find(({ id }) => id === fileAttribute.id) ??
    storedAttributes.find(
      ({ id, key }) =>
        key === fileAttribute.key && !fileAttributes.some((other) => other.id === id),
    )
  );
}
