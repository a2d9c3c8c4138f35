const SYLLABLES = 'ba ce di fo gu la me ni po ru sa te vi xo zy an el or'.split(' ');
const SPECIES_PER_GENUS = 8;
const GENERA_PER_FAMILY = 40;
/** A prime that scatters consecutive indexes over the alphabet. */
const SCATTER_FACTOR = 7_919;

/** Returns a different pronounceable word for each `index` below 100,000. */
function createWord(index: number): string {
  const digits = (index * SCATTER_FACTOR).toString(SYLLABLES.length).padStart(4, '0').slice(-4);
  return [...digits].map((digit) => SYLLABLES[parseInt(digit, SYLLABLES.length)]).join('');
}

function createCapitalizedWord(index: number): string {
  return createWord(index).replace(/^./, (letter) => letter.toUpperCase());
}

function createRow(index: number): string {
  const genusIndex = Math.floor(index / SPECIES_PER_GENUS);
  const genus = createCapitalizedWord(genusIndex);
  const isSynonym = index % 4 === 3;
  return [
    `${genus} ${createWord(index)}um`,
    `(Müller, ${1758 + (index % 250)})`,
    'Art',
    `${createCapitalizedWord(Math.floor(genusIndex / GENERA_PER_FAMILY))}idae`,
    isSynonym ? `${genus} ${createWord(index - 1)}um` : '',
    index % 4 === 0 ? `Großer ${createCapitalizedWord(index)}käfer` : '',
  ].join(';');
}

/** Returns a CSV of invented names in unsorted order: a quarter synonyms, a quarter with a vernacular. */
export function generateSpeciesListText(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => createRow(index));
  return ['Art;Autor;Rang;Familie;Gültiger Name;Deutscher Name', ...rows, ''].join('\n');
}
