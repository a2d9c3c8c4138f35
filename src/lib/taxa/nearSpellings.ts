import { distance as getEditDistance } from 'fastest-levenshtein';
import { getNameKey, getVernacularKey, splitWords } from './nameKeys';
import type { TermMatch } from './nameMatches';
import { PRIORITIES, SPECIES_PRIORITIES, type TermKind } from './searchTerms';
import { createPrefixScan, type TermScan, toWordPattern } from './termScan';

const MIN_KEY_LENGTH = 4;
const MIN_BASE_PREFIX_LENGTH = 3;
const MAX_EDIT_DISTANCE = 3;
const CHARACTERS_PER_EDIT = 4;

function getMaxDistance(key: string): number {
  return Math.min(MAX_EDIT_DISTANCE, Math.floor(key.length / CHARACTERS_PER_EDIT));
}

/** Returns the genus and the epithet of `text`, and ignores what follows them. */
function getBinomialWords(text: string): string[] {
  return getNameKey(text).split(' ').slice(0, 2);
}

/** A short prefix has too many names of the base priority to scan them on every keystroke. */
function createCandidateScan(kind: TermKind, prefix: string, pattern = '*'): TermScan {
  const scan = createPrefixScan(kind, prefix, [pattern]);
  if (prefix.length >= MIN_BASE_PREFIX_LENGTH) return scan;
  return { ...scan, priorities: scan.priorities.filter((priority) => priority < PRIORITIES.base) };
}

/** A single typing error leaves the first or the second half of `word` intact. */
function planWordScans(kind: TermKind, word: string): TermScan[] {
  const halfLength = Math.max(2, Math.floor((word.length - 1) / 2));
  return [
    createCandidateScan(kind, word.slice(0, halfLength)),
    createCandidateScan(kind, word.charAt(0), `*${word.slice(-halfLength)}*`),
  ];
}

/** Covers an error in the epithet alone, and errors after the first letters of both words. */
function planBinomialScans(genus: string, epithet: string): TermScan[] {
  const prefixScans = [2, 3].map((length) => {
    const genusPrefix = genus.slice(0, length);
    const pattern = toWordPattern([genusPrefix, epithet.slice(0, length)]);
    return createCandidateScan('scientificName', genusPrefix, pattern);
  });
  return [createPrefixScan('scientificName', `${genus} `), ...prefixScans];
}

/** Lists the scans that find the candidates for `selectNearSpellings`. */
export function planSpellingScans(text: string): TermScan[] {
  const vernacularKey = getVernacularKey(splitWords(text));
  const words = getBinomialWords(text);
  const [genus, epithet] = words;
  if (!genus || vernacularKey.length < MIN_KEY_LENGTH) return [];
  const key = words.join(' ');
  const lengthRange = [key.length - getMaxDistance(key), key.length + getMaxDistance(key)] as const;
  const nameScans = epithet
    ? planBinomialScans(genus, epithet)
    : planWordScans('scientificName', genus);
  return [
    ...nameScans.map((scan) => ({ ...scan, lengthRange })),
    ...(epithet
      ? [{ ...createPrefixScan('epithet', `${epithet} `), priorities: SPECIES_PRIORITIES }]
      : []),
    ...planWordScans('vernacularName', vernacularKey),
    ...planWordScans('vernacularWord', vernacularKey),
  ];
}

/** Keeps the `candidates` that are a few edits away from `text`, the closest first. */
export function selectNearSpellings(text: string, candidates: readonly TermMatch[]): TermMatch[] {
  const nameKey = getBinomialWords(text).join(' ');
  const vernacularKey = getVernacularKey(splitWords(text));

  function getComparedKeys({ kind, term, scientificName }: TermMatch): [string, string] {
    if (kind === 'scientificName') return [nameKey, term];
    if (kind === 'epithet') return [nameKey, getNameKey(scientificName)];
    return [vernacularKey, term.split(' ')[0] ?? ''];
  }

  return candidates
    .flatMap((match) => {
      const [typedKey, storedKey] = getComparedKeys(match);
      const distance = getEditDistance(typedKey, storedKey);
      return distance <= getMaxDistance(typedKey) ? [{ match, distance }] : [];
    })
    .sort((first, second) => first.distance - second.distance)
    .map(({ match }) => match);
}
