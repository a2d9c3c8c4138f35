const GERMAN_SPELLINGS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  Ä: 'Ae',
  Ö: 'Oe',
  Ü: 'Ue',
  ß: 'ss',
};

/** Spells out umlauts and ß, and removes other accents. Letters of other scripts remain. */
export function transliterateText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[äöüÄÖÜß]/g, (letter) => GERMAN_SPELLINGS[letter] ?? letter)
    .normalize('NFD')
    .replace(/\p{M}/gu, '');
}
