import type { ChecklistName, DatabaseKind } from './checklist';
import { getNameKey, getVernacularKey, splitWords } from './nameKeys';

/** The stored code of each kind of index term. Examples are for Fagus sylvatica, Rot-Buche. */
export const TERM_KINDS = {
  /** The name key: `fagus sylvatica`. */
  scientificName: 0,
  /** An epithet and the start of the genus: `sylvatica fag`. */
  epithet: 1,
  /** All words joined, then each later word: `rotbuche buche`. */
  vernacularName: 2,
  /** The same, starting at a later word: `buche`. */
  vernacularWord: 3,
  /** A suffix of a German word, so that `meise` finds Kohlmeise: `uche`. */
  vernacularSuffix: 4,
} as const;

export type TermKind = keyof typeof TERM_KINDS;

export interface SearchTerm {
  kind: TermKind;
  text: string;
}

export const GENUS_PREFIX_LENGTH = 3;
export const MIN_SUFFIX_LENGTH = 4;

/** Words of a name key that are not epithets. */
export const RANK_WORDS = new Set(['var', 'subvar', 'f', 'agg', 'sect', 'subg', 'ser', 's', 'str']);

/** The priority of a species or higher taxon. An infraspecific name has the next number. */
export const PRIORITIES = {
  germanVernacular: 0,
  englishVernacular: 2,
  listedName: 4,
  notableSynonym: 6,
  base: 8,
} as const;

export const ALL_PRIORITIES = Object.values(PRIORITIES).flatMap((value) => [value, value + 1]);

type NamedTaxon = Pick<ChecklistName, 'scientificName' | 'vernacularDe' | 'vernacularEn'>;

function getRankOffset(nameKey: string): number {
  return nameKey.indexOf(' ') === nameKey.lastIndexOf(' ') ? 0 : 1;
}

/** Every name key is stored under this priority too, so that one index seek finds it. */
export function getBasePriority(nameKey: string): number {
  return PRIORITIES.base + getRankOffset(nameKey);
}

function getSpeciesPriority(name: ChecklistName, databaseKind: DatabaseKind): number {
  if (name.vernacularDe) return PRIORITIES.germanVernacular;
  if (name.vernacularEn) return PRIORITIES.englishVernacular;
  if (databaseKind === 'world' && !name.hasAcceptedVernacular) return PRIORITIES.base;
  return name.acceptedName ? PRIORITIES.notableSynonym : PRIORITIES.listedName;
}

/** Returns the part of a name's ranking that no query changes. Lower numbers rank first. */
export function getPriority(name: ChecklistName, nameKey: string, kind: DatabaseKind): number {
  return getSpeciesPriority(name, kind) + getRankOffset(nameKey);
}

function listEpithetTerms(nameKey: string): SearchTerm[] {
  const [genus = '', ...epithets] = nameKey.split(' ');
  const genusPrefix = genus.slice(0, GENUS_PREFIX_LENGTH);
  return epithets
    .filter((epithet) => !RANK_WORDS.has(epithet))
    .map((epithet) => ({ kind: 'epithet', text: `${epithet} ${genusPrefix}` }));
}

function listVernacularTerms(vernacularName: string): SearchTerm[] {
  if (!vernacularName) return [];
  const words = splitWords(vernacularName);
  const wordKeys = words.map((word) => getVernacularKey([word]));
  return words.map((_word, index) => ({
    kind: index === 0 ? 'vernacularName' : 'vernacularWord',
    text: [getVernacularKey(words.slice(index)), ...wordKeys.slice(index + 1)].join(' '),
  }));
}

/** Lists the terms under which `taxon` is found, except for suffixes. */
export function listSearchTerms(
  taxon: NamedTaxon,
  nameKey: string = getNameKey(taxon.scientificName),
): SearchTerm[] {
  return [
    { kind: 'scientificName', text: nameKey },
    ...listEpithetTerms(nameKey),
    ...listVernacularTerms(taxon.vernacularDe),
    ...listVernacularTerms(taxon.vernacularEn === taxon.vernacularDe ? '' : taxon.vernacularEn),
  ];
}

/** Lists the suffixes that could be the last part of a compound word in `vernacularDe`. */
export function listSuffixTerms(vernacularDe: string): SearchTerm[] {
  const terms: SearchTerm[] = [];
  for (const word of splitWords(vernacularDe)) {
    for (let start = 2; start <= word.length - MIN_SUFFIX_LENGTH; start += 1) {
      terms.push({ kind: 'vernacularSuffix', text: getVernacularKey([word.slice(start)]) });
    }
  }
  return terms;
}
