import type { Identification } from '~/lib/entities';
import type { SqlReader } from './connection';
import { getSpeciesNamesSql, toContainsPattern } from './textFilter';

/** One species of an excursion, with the identification of its latest find. */
export interface SpeciesTotal extends Identification {
  findCount: number;
  /** Finds that are not absences. */
  presenceCount: number;
  individualCount: number;
}

/** One species that the user has recorded in any excursion. */
export interface RecordedSpecies extends Identification {
  findCount: number;
  lastRecordedAt: number;
}

export const IDENTIFICATION_COLUMNS = `
  finds.taxonId, finds.taxonDatabaseId, finds.scientificName, finds.enteredName, finds.nameStatus,
  finds.author, finds.rank, finds.family, finds.kingdom, finds.organismGroup, finds.vernacularDe,
  finds.vernacularEn`;

export const IS_SAME_SPECIES =
  'scientificName = species.scientificName AND kingdom = species.kingdom';

export function joinLatestFind(excursionIdSql: string): string {
  return `CROSS JOIN finds ON finds.rowid = (
    SELECT rowid FROM finds WHERE ${IS_SAME_SPECIES} AND excursionId = ${excursionIdSql}
    ORDER BY createdAt DESC)`;
}

/** Lists an excursion's species in the order of their first find. */
export function listSpeciesTotals(
  reader: SqlReader,
  excursionId: string,
  filterText = '',
): Promise<SpeciesTotal[]> {
  return reader.getRows(
    `SELECT ${IDENTIFICATION_COLUMNS}, findCount, presenceCount, individualCount
     FROM excursionSpecies AS species ${joinLatestFind('species.excursionId')}
     WHERE species.excursionId = ? AND ${getSpeciesNamesSql('species')} GLOB ?
     ORDER BY firstRecordedAt, species.scientificName`,
    [excursionId, toContainsPattern(filterText)],
  );
}

/** Lists the species of all excursions, most recently recorded first. */
export function listRecordedSpecies(reader: SqlReader, limit: number): Promise<RecordedSpecies[]> {
  const latestExcursionId = `(
    SELECT excursionId FROM excursionSpecies WHERE ${IS_SAME_SPECIES} ORDER BY firstRecordedAt DESC)`;
  return reader.getRows(
    `SELECT ${IDENTIFICATION_COLUMNS}, findCount, lastRecordedAt
     FROM recordedSpecies AS species ${joinLatestFind(latestExcursionId)}
     ORDER BY lastRecordedAt DESC LIMIT ?`,
    [limit],
  );
}
