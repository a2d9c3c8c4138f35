import type { ExcursionRow, SeriesRow } from '~/lib/formats/exportRows';
import type { SqlValue } from '~/services/sqlite';
import type { SqlReader } from './connection';

/** The excursions of an export, with their series and the series of their sites. */
export interface ExportScope {
  excursionIds: string[];
  /** Adds all visits of this site and its series. */
  siteId?: string;
}

export interface ExportCounts {
  findCount: number;
  unpositionedFindCount: number;
  measurementCount: number;
  photoCount: number;
  photoByteCount: number;
}

export interface ExportSummary extends ExportCounts {
  scope: ExportScope;
  excursions: ExcursionRow[];
  /** The name of the site `scope.siteId`. */
  siteName: string | null;
  /** All excursions, also those outside the scope. */
  storedExcursionCount: number;
}

// These fragments take the parameters of `getScopeParameters`.
const EXCURSION_IDS_SQL = `
  SELECT value FROM json_each(?1) UNION SELECT id FROM excursions WHERE siteId = ?2`;
const SERIES_IDS_SQL = `
  SELECT id FROM series
  WHERE excursionId IN (${EXCURSION_IDS_SQL}) OR siteId = ?2
    OR siteId IN (SELECT siteId FROM excursions WHERE id IN (${EXCURSION_IDS_SQL}))`;
const IN_SCOPE_SQL = `excursionId IN (${EXCURSION_IDS_SQL})`;

const SELECT_EXCURSION_ROWS = `
  SELECT excursions.*, templates.name AS templateName,
    sites.name AS siteName, sites.lat AS siteLat, sites.lon AS siteLon,
    (SELECT coalesce(sum(findCount), 0) FROM excursionSpecies
     WHERE excursionId = excursions.id) AS findCount,
    (SELECT utcOffsetMinutes FROM finds
     WHERE excursionId = excursions.id ORDER BY observedAt LIMIT 1) AS utcOffsetMinutes
  FROM excursions
  JOIN templates ON templates.id = excursions.templateId
  LEFT JOIN sites ON sites.id = excursions.siteId`;

function getScopeParameters({ excursionIds, siteId }: ExportScope): SqlValue[] {
  return [JSON.stringify(excursionIds), siteId ?? null];
}

/** Lists every excursion, newest first. */
export function listAllExcursionRows(reader: SqlReader): Promise<ExcursionRow[]> {
  return reader.getRows(`${SELECT_EXCURSION_ROWS} ORDER BY date DESC, excursions.createdAt DESC`);
}

/** Lists the excursions of `scope`, oldest first. */
export function listExcursionRows(reader: SqlReader, scope: ExportScope): Promise<ExcursionRow[]> {
  return reader.getRows(
    `${SELECT_EXCURSION_ROWS} WHERE excursions.id IN (${EXCURSION_IDS_SQL})
     ORDER BY date, excursions.createdAt, excursions.id`,
    getScopeParameters(scope),
  );
}

export function listSeriesRows(reader: SqlReader, scope: ExportScope): Promise<SeriesRow[]> {
  return reader.getRows(
    `SELECT series.*, excursions.name AS excursionName, finds.scientificName,
       sites.id AS resolvedSiteId, sites.name AS siteName
     FROM series
     LEFT JOIN excursions ON excursions.id = series.excursionId
     LEFT JOIN sites ON sites.id = coalesce(series.siteId, excursions.siteId)
     LEFT JOIN finds ON finds.id = series.findId
     WHERE series.id IN (${SERIES_IDS_SQL}) ORDER BY series.createdAt, series.id`,
    getScopeParameters(scope),
  );
}

export async function getExportSummary(
  reader: SqlReader,
  scope: ExportScope,
): Promise<ExportSummary> {
  const totals = await reader.getFirstRow<Omit<ExportSummary, 'scope' | 'excursions'>>(
    `SELECT count(*) AS photoCount, coalesce(sum(byteCount), 0) AS photoByteCount,
       (SELECT coalesce(sum(findCount), 0) FROM excursionSpecies WHERE ${IN_SCOPE_SQL}) AS findCount,
       (SELECT count(*) FROM finds WHERE ${IN_SCOPE_SQL} AND lat IS NULL) AS unpositionedFindCount,
       (SELECT count(*) FROM measurements WHERE seriesId IN (${SERIES_IDS_SQL})) AS measurementCount,
       (SELECT name FROM sites WHERE id = ?2) AS siteName,
       (SELECT count(*) FROM excursions) AS storedExcursionCount
     FROM photos WHERE ${IN_SCOPE_SQL}`,
    getScopeParameters(scope),
  );
  if (!totals) throw new Error('aggregate query for the export summary returned no row');
  return { ...totals, scope, excursions: await listExcursionRows(reader, scope) };
}
