import { MAX_KEY_LENGTH } from './attributeSchemas';

const GERMAN_TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** Derives a key from `label`. Returns the empty string if `label` has no Latin letter or digit. */
export function suggestKey(label: string): string {
  const key = label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => GERMAN_TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^a-z0-9]+/g, '_')
    .slice(0, MAX_KEY_LENGTH)
    .replace(/^_|_$/g, '');
  // Only the key `sex` fills the Darwin Core term of that name.
  return key === 'geschlecht' ? 'sex' : key;
}
