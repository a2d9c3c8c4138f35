import type { Excursion, Identification } from '~/lib/entities';
import type { SpeciesHistory } from '~/lib/monitoring/speciesHistory';
import type { SqlReader } from './connection';
import { IDENTIFICATION_COLUMNS, IS_SAME_SPECIES, joinLatestFind } from './speciesTotals';
import { getSpeciesNamesSql, toContainsPattern } from './textFilter';

/** An excursion to a site. */
export interface Visit extends Excursion {
  findCount: number;
  /** Species with at least one find that is not an absence. */
  speciesCount: number;
}

/** A species that an earlier visit found. */
export interface ExpectedTaxon extends Identification {
  /** `YYYY-MM-DD` of the latest such visit. */
  lastFoundDate: string;
}

/** Lists the visits of a site, newest first. */
export function listVisits(reader: SqlReader, siteId: string): Promise<Visit[]> {
  return reader.getRows(
    `SELECT excursions.*, coalesce(sum(findCount), 0) AS findCount,
       count(*) FILTER (WHERE presenceCount > 0) AS speciesCount
     FROM excursions LEFT JOIN excursionSpecies ON excursionId = excursions.id
     WHERE siteId = ? GROUP BY excursions.id ORDER BY date DESC, createdAt DESC`,
    [siteId],
  );
}

/** Lists the species of the chronological `visitIds` by scientific name. */
export async function listSpeciesHistories(
  reader: SqlReader,
  visitIds: readonly string[],
): Promise<SpeciesHistory[]> {
  const rows = await reader.getRows<Omit<SpeciesHistory, 'counts'> & { countsJson: string }>(
    `WITH species AS (
       SELECT scientificName, kingdom, max(visit.key) AS lastIndex,
         min(visit.key) FILTER (WHERE presenceCount > 0) AS firstPresenceIndex,
         json_group_object(visit.key, iif(presenceCount = 0, 0, nullif(individualCount, 0)))
           AS countsJson
       FROM json_each(?1) AS visit CROSS JOIN excursionSpecies ON excursionId = visit.value
       GROUP BY scientificName, kingdom)
     SELECT ${IDENTIFICATION_COLUMNS}, firstPresenceIndex, countsJson
     FROM species ${joinLatestFind('?1 ->> species.lastIndex')}
     ORDER BY species.scientificName COLLATE NOCASE`,
    [JSON.stringify(visitIds)],
  );
  return rows.map(({ countsJson, ...history }) => ({ ...history, counts: JSON.parse(countsJson) }));
}

/**
 * Lists the species that earlier visits to the excursion's site found and that the excursion has
 * no record of, most recently found first. `filterText` matches any name of the species.
 */
export function listExpectedTaxa(
  reader: SqlReader,
  excursionId: string,
  filterText: string,
): Promise<ExpectedTaxon[]> {
  return reader.getRows(
    `WITH species AS (
       SELECT excursionSpecies.*, max(earlier.date) AS lastFoundDate
       FROM excursions AS visit
       CROSS JOIN excursions AS earlier ON earlier.siteId = visit.siteId
         AND (earlier.date, earlier.createdAt) < (visit.date, visit.createdAt)
       CROSS JOIN excursionSpecies ON excursionId = earlier.id AND presenceCount > 0
       WHERE visit.id = ?1 GROUP BY scientificName, kingdom)
     SELECT ${IDENTIFICATION_COLUMNS}, lastFoundDate
     FROM species ${joinLatestFind('species.excursionId')}
     WHERE ${getSpeciesNamesSql('species')} GLOB ?2
       AND NOT EXISTS (SELECT 1 FROM excursionSpecies WHERE excursionId = ?1 AND ${IS_SAME_SPECIES})
     ORDER BY lastFoundDate DESC, species.scientificName COLLATE NOCASE`,
    [excursionId, toContainsPattern(filterText)],
  );
}
