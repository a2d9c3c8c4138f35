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
  /** The same from a later word on, then the earlier words: `buche rot`. */
  vernacularWord: 3,
  /** The end of a German word, then the rest of the name: `meise kohl` for Kohlmeise. */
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
const RANK_WORDS = new Set(['var', 'subvar', 'f', 'agg', 'sect', 'subg', 'ser', 's', 'str']);

/** The priority of a species or higher taxon. An infraspecific name has the next number. */
export const PRIORITIES = {
  /** Has a German name, or an English name and an entry in a German list. */
  localVernacular: 0,
  englishVernacular: 2,
  /** Accepted in a German or an imported list. */
  listedName: 4,
  /** A synonym in such a list, or of a taxon that has a vernacular name. */
  notableSynonym: 6,
  base: 8,
} as const;

export const SPECIES_PRIORITIES: readonly number[] = Object.values(PRIORITIES);
export const INFRASPECIFIC_PRIORITIES = SPECIES_PRIORITIES.map((priority) => priority + 1);
export const ALL_PRIORITIES = [...SPECIES_PRIORITIES, ...INFRASPECIFIC_PRIORITIES];
export const VERNACULAR_PRIORITIES = ALL_PRIORITIES.filter(
  (priority) => priority < PRIORITIES.listedName,
);

type NamedTaxon = Pick<ChecklistName, 'scientificName' | 'vernacularDe' | 'vernacularEn'>;

function getRankOffset(nameKey: string): number {
  return nameKey.indexOf(' ') === nameKey.lastIndexOf(' ') ? 0 : 1;
}

/** Every name key is stored under this priority too, so that one index seek finds it. */
export function getBasePriority(nameKey: string): number {
  return PRIORITIES.base + getRankOffset(nameKey);
}

function getSpeciesPriority(name: ChecklistName, databaseKind: DatabaseKind): number {
  if (name.vernacularDe) return PRIORITIES.localVernacular;
  if (name.vernacularEn && databaseKind === 'regional') return PRIORITIES.localVernacular;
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

/** Tests the word after the genus, and in `Taraxacum sect. Ruderalia` also the one after the rank. */
export function hasEpithetPrefix(scientificName: string, prefix: string): boolean {
  const [, secondWord = '', thirdWord = ''] = getNameKey(scientificName).split(' ');
  return (
    secondWord.startsWith(prefix) || (RANK_WORDS.has(secondWord) && thirdWord.startsWith(prefix))
  );
}

function listVernacularTerms(vernacularName: string): SearchTerm[] {
  if (!vernacularName) return [];
  const words = splitWords(vernacularName);
  const wordKeys = words.map((word) => getVernacularKey([word]));
  return words.map((_word, index) => ({
    kind: index === 0 ? 'vernacularName' : 'vernacularWord',
    text: [
      getVernacularKey(words.slice(index)),
      ...wordKeys.slice(index + 1),
      ...wordKeys.slice(0, index),
    ].join(' '),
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
  const words = splitWords(vernacularDe);
  for (const word of words) {
    const otherWords = words.filter((otherWord) => otherWord !== word);
    for (let start = 2; start <= word.length - MIN_SUFFIX_LENGTH; start += 1) {
      const remainder = getVernacularKey([...otherWords, word.slice(0, start)]);
      const text = `${getVernacularKey([word.slice(start)])} ${remainder}`;
      terms.push({ kind: 'vernacularSuffix', text });
    }
  }
  return terms;
}
