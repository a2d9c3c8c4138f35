const LETTER_VARIANTS = ['aäàáâ', 'cç', 'eëèéê', 'iïìíî', 'nñ', 'oöòóô', 'uüùúû'];

function toCharacterClass(character: string): string {
  if (/[*?[]/.test(character)) return `[${character}]`;
  const variants = LETTER_VARIANTS.find((letters) => letters.includes(character)) ?? character;
  const upperVariants = variants.toUpperCase();
  const hasUpperCase = upperVariants !== variants && upperVariants.length === variants.length;
  return hasUpperCase ? `[${variants}${upperVariants}]` : character;
}

/**
 * Returns a GLOB pattern for values that contain `filterText`, ignoring case and common accents.
 * LIKE ignores case only for ASCII, so it would not find "Äsche" for "äsche".
 */
export function toContainsPattern(filterText: string): string {
  return `*${Array.from(filterText.trim().toLowerCase(), toCharacterClass).join('')}*`;
}

/** The SQL expression that a species filter matches, on `finds` or `excursionSpecies`. */
export function getSpeciesNamesSql(tableAlias: string): string {
  return `(${tableAlias}.scientificName || '|' || ${tableAlias}.vernacularDe || '|' || ${tableAlias}.vernacularEn)`;
}
