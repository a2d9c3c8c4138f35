/** What R, SQL, Excel and people write for a missing value. */
const MISSING_VALUE_PATTERN = /^(NA|#?N\/A|#NV|NULL|\\N|""|[-–—?])$/i;
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\uFEFF]/g;
const WHITESPACE_PATTERN = /[\s\u0000-\u001F]+/g;
/** A subspecies needs no marker: zoologists omit it, and name keys ignore it. */
const MARKERS_BY_RANK = new Map([
  ['variety', 'var.'],
  ['form', 'f.'],
]);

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

/** Appends `epithet` to the species `name`, after the marker of `rank` unless it has its own. */
export function appendInfraspecificEpithet(name: string, epithet: string, rank: string): string {
  if (name === '' || epithet === '') return name;
  if (epithet.includes(' ')) return appendEpithet(name, epithet);
  // The second word does not count, because `Motacilla alba alba` repeats it.
  if (name.split(' ').includes(epithet, 2)) return name;
  return [name, MARKERS_BY_RANK.get(rank), epithet].filter(Boolean).join(' ');
}
