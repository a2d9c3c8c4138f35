import type { Excursion } from '~/lib/entities';
import type { SqlReader, Transaction } from './connection';
import { getEntity, upsertEntities } from './table';
import { EXCURSIONS } from './tables';
import { getSpeciesNamesSql, toContainsPattern } from './textFilter';

export interface ExcursionSummary extends Excursion {
  templateName: string;
  findCount: number;
  /** Species with at least one find that is not an absence. */
  speciesCount: number;
  photoCount: number;
  /** Series that are deleted with the excursion. */
  ownSeriesCount: number;
  /** Series of the excursion's site, which outlive it. */
  siteSeriesCount: number;
}

const SELECT_SUMMARIES = `
  SELECT excursions.*,
    (SELECT name FROM templates WHERE id = excursions.templateId) AS templateName,
    (SELECT coalesce(sum(findCount), 0) FROM excursionSpecies
     WHERE excursionId = excursions.id) AS findCount,
    (SELECT count(*) FROM excursionSpecies
     WHERE excursionId = excursions.id AND presenceCount > 0) AS speciesCount,
    (SELECT count(*) FROM photos WHERE excursionId = excursions.id) AS photoCount,
    (SELECT count(*) FROM series WHERE excursionId = excursions.id) AS ownSeriesCount,
    (SELECT count(*) FROM series WHERE siteId = excursions.siteId) AS siteSeriesCount
  FROM excursions`;

export function getExcursion(reader: SqlReader, id: string): Promise<Excursion | null> {
  return getEntity(reader, EXCURSIONS, id);
}

export function getExcursionSummary(
  reader: SqlReader,
  id: string,
): Promise<ExcursionSummary | null> {
  return reader.getFirstRow(`${SELECT_SUMMARIES} WHERE id = ?`, [id]);
}

/** Lists excursions newest first. `filterText` matches the name or a species that was found. */
export function listExcursionSummaries(
  reader: SqlReader,
  filterText: string,
  limit: number,
): Promise<ExcursionSummary[]> {
  return reader.getRows(
    `${SELECT_SUMMARIES}
     WHERE name GLOB ?1 OR EXISTS (
       SELECT 1 FROM excursionSpecies AS species
       WHERE excursionId = excursions.id AND presenceCount > 0
         AND ${getSpeciesNamesSql('species')} GLOB ?1)
     ORDER BY date DESC, createdAt DESC LIMIT ?2`,
    [toContainsPattern(filterText), limit],
  );
}

export function upsertExcursion(transaction: Transaction, excursion: Excursion): Promise<void> {
  return upsertEntities(transaction, EXCURSIONS, [excursion]);
}
