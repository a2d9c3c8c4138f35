import type { Excursion, Find, Identification, Site } from '~/lib/entities';
import type { SqlReader } from './connection';
import { selectEntities } from './table';
import { FINDS, SITES } from './tables';
import { getSpeciesNamesSql, toContainsPattern } from './textFilter';

export type MarkerRecord = Site | Find;

export interface MapSpecies extends Identification {
  findCount: number;
}

/** Lists the sites among `markerIds` by name, then up to `limit` finds, newest first. */
export async function listMarkerRecords(
  reader: SqlReader,
  markerIds: readonly string[],
  limit: number,
): Promise<MarkerRecord[]> {
  const idsJson = JSON.stringify(markerIds);
  const hasMarkerId = 'id IN (SELECT value FROM json_each(?))';
  const sitesSql = `SELECT * FROM sites WHERE ${hasMarkerId} ORDER BY name COLLATE NOCASE`;
  const findsSql = `SELECT * FROM finds WHERE ${hasMarkerId} ORDER BY observedAt DESC, id LIMIT ?`;
  return [
    ...(await selectEntities(reader, SITES, sitesSql, [idsJson])),
    ...(await selectEntities(reader, FINDS, findsSql, [idsJson, limit])),
  ];
}

/** Lists the species of one excursion, or of all if `excursionId` is null, most finds first. */
export function listMapSpecies(
  reader: SqlReader,
  excursionId: string | null,
  filterText: string,
  limit: number,
): Promise<MapSpecies[]> {
  return reader.getRows(
    `SELECT finds.*, findCount FROM (
       SELECT scientificName, kingdom, sum(findCount) AS findCount FROM excursionSpecies
       WHERE ?1 IS NULL OR excursionId = ?1
       GROUP BY scientificName, kingdom
       HAVING max(${getSpeciesNamesSql('excursionSpecies')} GLOB ?2)
       ORDER BY sum(findCount) DESC, scientificName LIMIT ?3
     ) AS species CROSS JOIN finds ON finds.rowid = (
       SELECT rowid FROM finds
       WHERE scientificName = species.scientificName AND kingdom = species.kingdom)
     ORDER BY findCount DESC, species.scientificName`,
    [excursionId, toContainsPattern(filterText), limit],
  );
}

/** Lists the active excursion first, then the others, newest first. */
export function listExcursionOptions(
  reader: SqlReader,
): Promise<Pick<Excursion, 'id' | 'name' | 'date'>[]> {
  return reader.getRows(
    `SELECT id, name, date FROM excursions
     ORDER BY (startedAt IS NOT NULL AND endedAt IS NULL) DESC, date DESC, createdAt DESC`,
  );
}
