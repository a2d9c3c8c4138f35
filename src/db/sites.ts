import type { Site } from '~/lib/entities';
import type { SqlReader } from './connection';
import { getEntity } from './table';
import { SITES } from './tables';

export interface SiteSummary extends Site {
  visitCount: number;
  /** `YYYY-MM-DD`, or null if the site has no visit. */
  lastVisitDate: string | null;
}

/** The numbers of records that refer to a site. */
interface SiteDependents {
  seriesCount: number;
  valueCount: number;
  visitCount: number;
}

export function getSite(reader: SqlReader, id: string): Promise<Site | null> {
  return getEntity(reader, SITES, id);
}

/** Lists all sites by name. */
export function listSiteSummaries(reader: SqlReader): Promise<SiteSummary[]> {
  return reader.getRows(
    `SELECT sites.*,
       (SELECT count(*) FROM excursions WHERE siteId = sites.id) AS visitCount,
       (SELECT max(date) FROM excursions WHERE siteId = sites.id) AS lastVisitDate
     FROM sites ORDER BY name COLLATE NOCASE`,
  );
}

export async function countSiteDependents(reader: SqlReader, id: string): Promise<SiteDependents> {
  const dependents = await reader.getFirstRow<SiteDependents>(
    `SELECT
       (SELECT count(*) FROM series WHERE siteId = sites.id) AS seriesCount,
       (SELECT count(*) FROM series JOIN measurements ON seriesId = series.id
        WHERE siteId = sites.id) AS valueCount,
       (SELECT count(*) FROM excursions WHERE siteId = sites.id) AS visitCount
     FROM sites WHERE id = ?`,
    [id],
  );
  if (!dependents) throw new Error(`no site has id ${id}`);
  return dependents;
}
