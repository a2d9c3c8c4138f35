import type { Measurement } from '~/lib/entities';
import type { SeriesStatistics } from '~/lib/monitoring/measurementValue';
import type { SqlReader } from './connection';
import { getEntity } from './table';
import { MEASUREMENTS } from './tables';

const CHART_BUCKET_COUNT = 100;
const MAX_UNSAMPLED_VALUE_COUNT = 2 * CHART_BUCKET_COUNT;

/** Of two values with the same time, the one added later is the newer. */
export const NEWEST_FIRST = 'ORDER BY at DESC, rowid DESC';
const OLDEST_FIRST = 'ORDER BY at, rowid';

const FROM_SERIES = 'FROM measurements WHERE seriesId = ?1';

// Each bucket is a range scan of the covering index, so the series is never sorted as a whole.
const SELECT_BUCKET_EXTREMES = `
  WITH RECURSIVE
    extent (firstAt, lastAt) AS (
      SELECT (SELECT min(at) ${FROM_SERIES}), (SELECT max(at) ${FROM_SERIES})),
    buckets (startAt, endAt) AS (
      SELECT firstAt, firstAt + (lastAt - firstAt) / ${CHART_BUCKET_COUNT} + 1 FROM extent
      UNION ALL
      SELECT endAt, endAt + (endAt - startAt) FROM buckets, extent WHERE endAt <= lastAt)
  SELECT * FROM measurements WHERE rowid IN (
    SELECT (SELECT rowid ${FROM_SERIES} AND at >= startAt AND at < endAt ORDER BY value)
    FROM buckets
    UNION ALL
    SELECT (SELECT rowid ${FROM_SERIES} AND at >= startAt AND at < endAt ORDER BY value DESC)
    FROM buckets
    UNION ALL SELECT (SELECT rowid ${FROM_SERIES} ${OLDEST_FIRST})
    UNION ALL SELECT (SELECT rowid ${FROM_SERIES} ${NEWEST_FIRST}))`;

export function getMeasurement(reader: SqlReader, id: string): Promise<Measurement | null> {
  return getEntity(reader, MEASUREMENTS, id);
}

/** Lists the values of a series, newest first. */
export function listMeasurements(
  reader: SqlReader,
  seriesId: string,
  limit: number,
): Promise<Measurement[]> {
  return reader.getRows(`SELECT * ${FROM_SERIES} ${NEWEST_FIRST} LIMIT ?2`, [seriesId, limit]);
}

/** Returns null if the series has no values. */
export function getSeriesStatistics(
  reader: SqlReader,
  seriesId: string,
): Promise<SeriesStatistics | null> {
  return reader.getFirstRow(
    `SELECT count(*) AS valueCount, min(value) AS min, avg(value) AS mean, max(value) AS max
     ${FROM_SERIES} GROUP BY seriesId`,
    [seriesId],
  );
}

/**
 * Lists the values to draw, oldest first. If `valueCount` exceeds `MAX_UNSAMPLED_VALUE_COUNT`,
 * these are the first, the last, and the minimum and maximum of each of `CHART_BUCKET_COUNT` equal
 * time intervals.
 */
export function listChartMeasurements(
  reader: SqlReader,
  seriesId: string,
  valueCount: number,
): Promise<Measurement[]> {
  const selection =
    valueCount > MAX_UNSAMPLED_VALUE_COUNT ? SELECT_BUCKET_EXTREMES : `SELECT * ${FROM_SERIES}`;
  return reader.getRows(`${selection} ${OLDEST_FIRST}`, [seriesId]);
}
