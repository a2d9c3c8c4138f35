const GERMAN_LETTERS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  Ä: 'Ae',
  Ö: 'Oe',
  Ü: 'Ue',
  ß: 'ss',
};

/** Spells out German umlauts and removes other accents. Non-Latin letters remain. */
export function transliterateText(text: string): string {
  return Array.from(text.normalize('NFC'), (letter) => GERMAN_LETTERS[letter] ?? letter)
    .join('')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '');
}
