const TRANSLITERATIONS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'oe',
  ł: 'l',
};

const PLAIN_TEXT_PATTERN = /^[a-z ]*$/;

/** Words that do not change which taxon a name denotes. Zoologists omit `subsp.`. */
const OMITTED_WORDS = new Set(['x', 'subsp', 'ssp', 'subspecies', 'nothosubsp']);

const RANK_ABBREVIATIONS = new Map([
  ['fo', 'f'],
  ['forma', 'f'],
  ['aggr', 'agg'],
]);

/** Matches `s. l.` (in the broad sense) or `s. str.` (in the strict sense) at the end of a name. */
export const SENSE_QUALIFIER_PATTERN = /\s(s\.\s?(l|lat|str)\.?|sensu (lato|stricto))$/i;

/** Matches the subgenus in `Carabus (Tachypus) auratus`. */
const SUBGENUS_PATTERN = /^(\S+) \([A-Z][a-z]+\)(?= [a-z])/;

/** Splits `text` into lowercase words without accents, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  const lowercaseText = text.toLowerCase();
  if (PLAIN_TEXT_PATTERN.test(lowercaseText)) return lowercaseText.split(' ').filter(Boolean);
  return lowercaseText
    .normalize('NFC')
    .replace(/[äöüßæœøł]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\p{M}'’‘`´]/gu, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/**
 * Drops hybrid signs and `subsp.` from `words`, and unifies the other rank abbreviations.
 * A final `x` stays, because it can start an epithet: `Lonicera x`.
 */
export function normalizeNameWords(words: readonly string[]): string[] {
  return words
    .filter(
      (word, index) => !OMITTED_WORDS.has(word) || (word === 'x' && index === words.length - 1),
    )
    .map((word, index) => (index < 2 ? word : (RANK_ABBREVIATIONS.get(word) ?? word)));
}

/** Returns the key that all spellings of `scientificName` share, such as `mentha piperita`. */
export function getNameKey(scientificName: string): string {
  const name = scientificName.replace(SENSE_QUALIFIER_PATTERN, '').replace(SUBGENUS_PATTERN, '$1');
  return normalizeNameWords(splitWords(name.replaceAll('-', ''))).join(' ');
}

/**
 * Joins `words` of a vernacular name into a key in which ä, ae and a are equal. Scientific names
 * keep the distinction, because `cae` must not match every epithet that starts with `ca`.
 */
export function getVernacularKey(words: readonly string[]): string {
  return words.join('').replace(/([aou])e+/g, '$1');
}
