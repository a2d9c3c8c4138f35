/** What R, SQL, Excel and people write for a missing value. */
const MISSING_VALUE_PATTERN = /^(NA|#?N\/A|#NV|NULL|\\N|""|[-–—?])$/i;
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\uFEFF]/g;
const WHITESPACE_PATTERN = /[\s\u0000-\u001F]+/g;

/** Returns `cell` as one trimmed line in NFC, or the empty string for a missing value. */
export function normalizeCell(cell: string = ''): string {
  const text = cell
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(WHITESPACE_PATTERN, ' ')
    .trim();
  return MISSING_VALUE_PATTERN.test(text) ? '' : text.normalize('NFC');
}

/** Turns `Adonis_vernalis`, as R and phylogenetic tools write names, into `Adonis vernalis`. */
export function replaceUnderscores(name: string): string {
  return name.replace(/[_ ]+/g, ' ').trim();
}

/** Appends `epithet` unless `name` is empty or contains it already. */
export function appendEpithet(name: string, epithet: string): string {
  if (name === '' || epithet === '' || `${name} `.includes(` ${epithet} `)) return name;
  return epithet.startsWith(`${name} `) ? epithet : `${name} ${epithet}`;
}
