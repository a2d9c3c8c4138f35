import {
  ALL_PRIORITIES,
  type SearchTerm,
  type TermKind,
  VERNACULAR_PRIORITIES,
} from './searchTerms';

/**
 * How a scan reads the query. Of two matches with one priority, the earlier type ranks first.
 * An `exact` match precedes every priority. A `weak` one precedes only the base priority.
 */
export const MATCH_TYPES = ['exact', 'scientific', 'vernacular', 'epithet', 'weak'] as const;

/** A range of the search index, and the conditions that a term in it must meet. */
export interface TermScan {
  kind: TermKind;
  /** Inclusive. */
  lowerBound: string;
  /** Exclusive. */
  upperBound: string;
  /** Alternatives of letters, digits and spaces, in which `*` matches any text. */
  patterns: readonly string[];
  priorities: readonly number[];
  lengthRange?: readonly [min: number, max: number];
  /** Set for a genus and one more word. Names that have it only after their epithet rank last. */
  epithetPrefix?: string;
  matchType: (typeof MATCH_TYPES)[number];
}

const MAX_CHARACTER = '\u{10FFFF}';

export function isVernacularKind(kind: TermKind): boolean {
  return kind !== 'scientificName' && kind !== 'epithet';
}

export function createPrefixScan(kind: TermKind, prefix: string, patterns = ['*']): TermScan {
  return {
    kind,
    lowerBound: prefix,
    upperBound: prefix + MAX_CHARACTER,
    patterns,
    priorities: isVernacularKind(kind) ? VERNACULAR_PRIORITIES : ALL_PRIORITIES,
    matchType: isVernacularKind(kind) ? 'vernacular' : 'scientific',
  };
}

/** Returns the bound of the terms whose first word is `word`. `!` follows the space in ASCII. */
export function getWordUpperBound(word: string): string {
  return `${word}!`;
}

export function createExactScan(kind: 'scientificName' | 'vernacularName', key: string): TermScan {
  const upperBound = kind === 'scientificName' ? `${key} ` : getWordUpperBound(key);
  return { ...createPrefixScan(kind, key), upperBound, matchType: 'exact' };
}

/** Returns the pattern for words that start with `prefixes`, in that order. */
export function toWordPattern(prefixes: readonly string[]): string {
  return `${prefixes.join('* ')}*`;
}

/** Returns the test of `scan`'s range and patterns for terms that are held in memory. */
export function createTermMatcher(scan: TermScan): (term: SearchTerm) => boolean {
  const pattern = new RegExp(`^(${scan.patterns.join('|').replaceAll('*', '.*')})$`);
  return ({ kind, text }) =>
    kind === scan.kind && text >= scan.lowerBound && text < scan.upperBound && pattern.test(text);
}
