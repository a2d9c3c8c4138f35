import type { Find, Series } from '~/lib/entities';
import type { Sample } from '~/lib/monitoring/chartGeometry';
import type { SqlReader } from './connection';
import { NEWEST_FIRST } from './measurements';

const SPARKLINE_VALUE_COUNT = 30;

export interface SeriesDetails extends Series {
  siteName: string | null;
  /** The scientific name of the linked find. */
  findName: string | null;
}

export interface SeriesSummary extends SeriesDetails {
  /** The latest `SPARKLINE_VALUE_COUNT` values, newest first. */
  recentSamples: Sample[];
}

export type LinkableFind = Pick<
  Find,
  'id' | 'scientificName' | 'vernacularDe' | 'vernacularEn' | 'observedAt' | 'utcOffsetMinutes'
>;

const DETAIL_COLUMNS = `series.*,
  (SELECT name FROM sites WHERE id = series.siteId) AS siteName,
  (SELECT scientificName FROM finds WHERE id = series.findId) AS findName`;

export function getSeriesDetails(reader: SqlReader, id: string): Promise<SeriesDetails | null> {
  return reader.getFirstRow(`SELECT ${DETAIL_COLUMNS} FROM series WHERE id = ?`, [id]);
}

/** Lists the series of `excursionId` and then those of `siteId`, each by name. */
export async function listSeriesSummaries(
  reader: SqlReader,
  { excursionId, siteId }: Pick<Series, 'excursionId' | 'siteId'>,
): Promise<SeriesSummary[]> {
  const rows = await reader.getRows<SeriesDetails & { samplesJson: string }>(
    `SELECT ${DETAIL_COLUMNS},
       (SELECT json_group_array(
          json_object('at', at, 'utcOffsetMinutes', utcOffsetMinutes, 'value', value) ${NEWEST_FIRST})
        FROM (SELECT rowid, * FROM measurements WHERE seriesId = series.id
              ${NEWEST_FIRST} LIMIT ${SPARKLINE_VALUE_COUNT})) AS samplesJson
     FROM series WHERE excursionId = ? OR siteId = ?
     ORDER BY siteId IS NOT NULL, name COLLATE NOCASE`,
    [excursionId, siteId],
  );
  return rows.map(({ samplesJson, ...series }) => ({
    ...series,
    recentSamples: JSON.parse(samplesJson),
  }));
}

/** Lists an excursion's finds, newest first. An absence has nothing to measure. */
export function listLinkableFinds(reader: SqlReader, excursionId: string): Promise<LinkableFind[]> {
  return reader.getRows(
    `SELECT id, scientificName, vernacularDe, vernacularEn, observedAt, utcOffsetMinutes
     FROM finds WHERE excursionId = ? AND count IS NOT 0 ORDER BY observedAt DESC, id DESC`,
    [excursionId],
  );
}
