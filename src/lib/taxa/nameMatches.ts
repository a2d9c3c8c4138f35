import type { Identification } from '../entities';
import { getNameKey } from './nameKeys';
import type { TermKind } from './searchTerms';

/** A name that matches the query, before the databases' statements about it are compared. */
export interface NameMatch {
  scientificName: string;
  kingdom: string;
  isExact: boolean;
  /** Set if the user has recorded this name. */
  recordedAs?: Identification;
}

export interface TermMatch extends NameMatch {
  kind: TermKind;
  term: string;
}

export interface RankedMatch extends NameMatch {
  nameKey: string;
}

/** Keeps the first of the `items` that share a key. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

function getMatchKey({ kingdom, nameKey }: RankedMatch): string {
  return `${kingdom}:${nameKey}`;
}

/**
 * Moves exact matches to the front, and each species before its infraspecific taxa unless the user
 * has recorded those. Otherwise `matches` keep their order.
 */
export function rankMatches(matches: readonly NameMatch[]): RankedMatch[] {
  const sortedMatches = matches
    .map((match) => ({ ...match, nameKey: getNameKey(match.scientificName) }))
    .sort((first, second) => Number(second.isExact) - Number(first.isExact));
  const matchesByKey = new Map(sortedMatches.map((match) => [getMatchKey(match), match]));
  const withSpeciesFirst = sortedMatches.flatMap((match) => {
    const species = matchesByKey.get(getMatchKey(match).split(' ', 2).join(' '));
    return species && !match.isExact && !match.recordedAs ? [species, match] : [match];
  });
  return removeDuplicates(withSpeciesFirst, getMatchKey);
}
