import type { Attribute } from '../entities';

/** Fits a cell of the species table, and covers the usual cover and abundance scales. */
const MAX_OPTION_LENGTH = 6;

function isComparable({ type, options }: Attribute): boolean {
  if (type === 'choice') return options.every((option) => option.length <= MAX_OPTION_LENGTH);
  return type === 'number' || type === 'integer';
}

/** Returns the attributes whose values the species table can show, the first of each key. */
export function filterComparableAttributes(attributes: readonly Attribute[]): Attribute[] {
  return attributes
    .filter(isComparable)
    .filter(({ key }, index, all) => all.findIndex((other) => other.key === key) === index);
}
