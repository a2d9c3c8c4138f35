import { splitAuthorCitation } from './authorCitation';
import {
  appendEpithet,
  appendInfraspecificEpithet,
  normalizeCell,
  replaceUnderscores,
} from './cellText';
import { normalizeKingdom, normalizeRank } from './classification';

/** The fields that describe a name without being part of it. */
export const DETAIL_FIELDS = [
  'author',
  'rank',
  'family',
  'kingdom',
  'acceptedName',
  'vernacular',
] as const;

export const MAPPED_FIELDS = [
  'scientificName',
  'epithet',
  'infraspecificEpithet',
  ...DETAIL_FIELDS,
] as const;

export type MappedField = (typeof MAPPED_FIELDS)[number];

/** The column index of each field that the file provides. */
export type ColumnMapping = Partial<Record<MappedField, number>>;

/** One name of a species list. Unknown text is the empty string. */
export interface SpeciesRecord {
  scientificName: string;
  author: string;
  rank: string;
  family: string;
  kingdom: string;
  /** Null unless the name is a synonym. */
  acceptedName: string | null;
  vernacular: string;
}

const LETTER_PATTERN = /\p{L}/u;

/** Returns null if `cells` hold no scientific name. */
export function parseSpeciesRecord(
  cells: readonly string[],
  mapping: ColumnMapping,
): SpeciesRecord | null {
  function getCell(field: MappedField): string {
    const columnIndex = mapping[field];
    return columnIndex === undefined ? '' : normalizeCell(cells[columnIndex]);
  }

  const rank = normalizeRank(getCell('rank'));
  const speciesText = appendEpithet(getCell('scientificName'), getCell('epithet'));
  const nameText = replaceUnderscores(
    appendInfraspecificEpithet(speciesText, getCell('infraspecificEpithet'), rank),
  );
  if (!LETTER_PATTERN.test(nameText)) return null;
  const { name, author } = splitAuthorCitation(nameText, getCell('author'));
  const acceptedText = replaceUnderscores(getCell('acceptedName'));
  const acceptedName = splitAuthorCitation(acceptedText).name;
  // Many lists repeat an accepted name in their accepted-name column.
  const isSynonym =
    LETTER_PATTERN.test(acceptedText) && acceptedText !== nameText && acceptedName !== name;

  return {
    scientificName: name,
    author,
    rank,
    family: getCell('family'),
    kingdom: normalizeKingdom(getCell('kingdom')),
    acceptedName: isSynonym ? acceptedName : null,
    vernacular: getCell('vernacular'),
  };
}
