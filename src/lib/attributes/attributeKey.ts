import { transliterateText } from '../transliterate';
import { MAX_KEY_LENGTH } from './attributeSchemas';

/** Derives a key from `label`. Returns the empty string if `label` has no Latin letter or digit. */
export function suggestKey(label: string): string {
  const key = transliterateText(label)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_')
    .slice(0, MAX_KEY_LENGTH)
    .replace(/^_|_$/g, '');
  // Only the key `sex` fills the Darwin Core term of that name.
  return key === 'geschlecht' ? 'sex' : key;
}
