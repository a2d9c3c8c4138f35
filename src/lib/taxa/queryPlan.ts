import { getNameKey, getVernacularKey, normalizeNameWords, splitWords } from './nameKeys';
import { GENUS_PREFIX_LENGTH, INFRASPECIFIC_PRIORITIES, MIN_SUFFIX_LENGTH } from './searchTerms';
import { createExactScan, createPrefixScan, type TermScan, toWordPattern } from './termScan';

/** Codes take equally many letters from genus and epithet: `belper`, `bellpere`. */
const CODE_LENGTHS = [6, 8];
/** Codes that are unfinished, or whose epithet is short: `belp`, `aglio`. */
const SHORT_CODE_LENGTHS = [4, 5];
const MIN_EPITHET_LENGTH = 3;
const MAX_GENUS_LENGTH = 16;

const UNDETERMINED_SPECIES_PATTERN = /^(\S+)\s+(sp|spp|spec)\.$/i;
const UNFINISHED_MARKER_PATTERN = /\s(x|ss|su|sub|subs|s\.?\s?(st?)?)\s*$/i;
const NAME_BEFORE_AUTHOR_PATTERN = /^\s*(\S+\s.*?)\s+(\(|\p{Lu}|auct)/u;

function planNameScan(words: readonly string[]): TermScan {
  const [genus = '', epithet = ''] = words;
  const nameScan = createPrefixScan('scientificName', genus, [toWordPattern(words)]);
  if (words.length === 1) return nameScan;
  if (words.length > 2) return { ...nameScan, priorities: INFRASPECIFIC_PRIORITIES };
  // The longer prefix selects the smaller range of the index.
  const scan =
    genus.length <= GENUS_PREFIX_LENGTH && epithet.length > genus.length
      ? createPrefixScan('epithet', epithet, [toWordPattern([epithet, genus])])
      : nameScan;
  return { ...scan, epithetPrefix: epithet };
}

function planCodeScan(code: string, genusLength: number): TermScan {
  return planNameScan([code.slice(0, genusLength), code.slice(genusLength)]);
}

function toWeakScan(scan: TermScan): TermScan {
  return { ...scan, matchType: 'weak' };
}

function planCodeScans(code: string): TermScan[] {
  if (CODE_LENGTHS.includes(code.length)) return [planCodeScan(code, code.length / 2)];
  if (!SHORT_CODE_LENGTHS.includes(code.length)) return [];
  return [toWeakScan(planCodeScan(code, GENUS_PREFIX_LENGTH))];
}

function planScientificScans(key: string): TermScan[] {
  if (!key) return [];
  const words = key.split(' ');
  const exactScan = createExactScan('scientificName', key);
  if (words.length > 1) return [exactScan, planNameScan(words)];
  return [exactScan, ...planCodeScans(key), planNameScan(words)];
}

function planVernacularScans(words: readonly string[]): TermScan[] {
  const key = getVernacularKey(words);
  const wordKeys = words.map((word) => getVernacularKey([word]));
  const [firstKey = ''] = wordKeys;
  // A single letter abbreviates a genus, and its range would hold a tenth of all vernacular names.
  const prefix = firstKey.length > 1 ? firstKey : key;
  const patterns = [toWordPattern(wordKeys), toWordPattern([key])];
  const scans = [
    createPrefixScan('vernacularName', prefix, patterns),
    createPrefixScan('vernacularWord', prefix, patterns),
    ...(key.length >= MIN_SUFFIX_LENGTH ? [createPrefixScan('vernacularSuffix', key)] : []),
  ];
  // `par cae` abbreviates Parus caeruleus far more often than the Paraguay Caiman Lizard.
  const isAbbreviation =
    words.length > 1 && words.every((word) => word.length <= GENUS_PREFIX_LENGTH);
  return [
    createExactScan('vernacularName', key),
    ...(isAbbreviation ? scans.map(toWeakScan) : scans),
  ];
}

/** Returns `words` as a key in which the word at `index` and the next are one hyphenated word. */
function joinWordsAt(words: readonly string[], index: number): string {
  return words.slice(0, index + 1).join(' ') + words.slice(index + 1).join(' ');
}

/** Lists the usual readings of `text`. Of equally ranked matches, the earlier scan's come first. */
export function planScans(text: string): TermScan[] {
  const words = splitWords(text);
  if (words.length === 0) return [];
  const nameWords = normalizeNameWords(words);
  // A hyphen can stand for a space, and a space for the hyphen in an epithet.
  const keys = new Set([getNameKey(text), nameWords.join(' '), joinWordsAt(nameWords, 1)]);
  const epithets = [...keys].filter((key) => key && !key.includes(' '));
  const genus = UNDETERMINED_SPECIES_PATTERN.exec(text)?.[1];
  return [
    ...(genus ? [createExactScan('scientificName', getNameKey(genus))] : []),
    ...[...keys].flatMap(planScientificScans),
    ...planVernacularScans(words),
    ...epithets.map((epithet) => createPrefixScan('epithet', epithet)),
  ];
}

/** Splits `code` at each index, for `bperennis` and `bellisperennis`. */
function planUnevenCodeScans(code: string): TermScan[] {
  // A shorter epithet would read most misspelled genera, such as `Ranunculs`, as a code.
  const length = Math.min(code.length - MIN_EPITHET_LENGTH, MAX_GENUS_LENGTH);
  return Array.from({ length }, (_value, index) => planCodeScan(code, index + 1));
}

/** Lists the rarer readings of `text`, which would only be noise beside a match of `planScans`. */
export function planFallbackScans(text: string): TermScan[] {
  const words = splitWords(text);
  const keys = new Set([
    getNameKey(text.replace(UNFINISHED_MARKER_PATTERN, '')),
    getNameKey(NAME_BEFORE_AUTHOR_PATTERN.exec(text)?.[1] ?? text),
    // Reads an umlaut as its plain vowel.
    getNameKey(text.normalize('NFD').replace(/\p{M}/gu, '')),
    joinWordsAt(words, 0),
  ]);
  keys.delete(getNameKey(text));
  return [
    ...[...keys].flatMap(planScientificScans),
    ...(words.length === 1 ? words.flatMap(planUnevenCodeScans) : []),
  ];
}
