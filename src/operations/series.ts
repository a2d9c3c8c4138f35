import type { Database, SqlReader, Transaction } from '~/db/connection';
import { getExcursion, upsertExcursion } from '~/db/excursions';
import { getSeriesStatistics, listChartMeasurements, listMeasurements } from '~/db/measurements';
import { getSeriesDetails, type SeriesDetails } from '~/db/series';
import { deleteEntity, upsertEntities } from '~/db/table';
import { MEASUREMENTS, SERIES } from '~/db/tables';
import type { Measurement, Series } from '~/lib/entities';
import { createId } from '~/lib/ids';
import type { SeriesStatistics } from '~/lib/monitoring/measurementValue';

export type SeriesFields = Pick<Series, 'name' | 'parameter' | 'unit' | 'siteId' | 'findId'>;

interface SeriesChange {
  fields: SeriesFields;
  /** Null creates a series. */
  savedSeries: Series | null;
  /** The excursion in which the change is made, or null if it is made at a site. */
  excursionId: string | null;
}

export interface SeriesReport {
  series: SeriesDetails;
  /** Null if the series has no values. */
  statistics: SeriesStatistics | null;
  /** Oldest first. */
  chartMeasurements: Measurement[];
  /** Newest first. */
  tableMeasurements: Measurement[];
}

export async function loadSeriesReport(
  reader: SqlReader,
  seriesId: string,
  rowLimit: number,
): Promise<SeriesReport | null> {
  const series = await getSeriesDetails(reader, seriesId);
  if (!series) return null;
  const statistics = await getSeriesStatistics(reader, seriesId);
  return {
    series,
    statistics,
    chartMeasurements: await listChartMeasurements(reader, seriesId, statistics?.valueCount ?? 0),
    tableMeasurements: await listMeasurements(reader, seriesId, rowLimit),
  };
}

async function assignMissingSite(
  transaction: Transaction,
  excursionId: string,
  siteId: string,
): Promise<void> {
  const excursion = await getExcursion(transaction, excursionId);
  if (excursion?.siteId !== null) return;
  await upsertExcursion(transaction, { ...excursion, siteId, updatedAt: Date.now() });
}

/**
 * Returns the ID of the series. With `fields.siteId` it belongs to that site, which also becomes
 * the excursion's site if it has none. Otherwise it belongs to the excursion.
 */
export async function saveSeries(
  database: Database,
  { fields, savedSeries, excursionId }: SeriesChange,
): Promise<string> {
  const { siteId, findId } = fields;
  if (!siteId && !excursionId) throw new Error('siteId and excursionId must not both be null');
  const nowMs = Date.now();
  const series: Series = {
    id: savedSeries?.id ?? createId(),
    excursionId: siteId ? null : excursionId,
    siteId,
    findId,
    name: fields.name.trim(),
    parameter: fields.parameter.trim(),
    unit: fields.unit.trim(),
    createdAt: savedSeries?.createdAt ?? nowMs,
    updatedAt: nowMs,
  };
  await database.write(async (transaction) => {
    await upsertEntities(transaction, SERIES, [series]);
    if (siteId && excursionId) await assignMissingSite(transaction, excursionId, siteId);
  });
  return series.id;
}

/** Deletes the series with its values. */
export function deleteSeries(database: Database, id: string): Promise<void> {
  return database.write((transaction) => deleteEntity(transaction, SERIES, id));
}

/** Inserts `measurement`, or updates the row with its ID. */
export function saveMeasurement(
  database: Database,
  measurement: Omit<Measurement, 'updatedAt'>,
): Promise<void> {
  const row = { ...measurement, note: measurement.note.trim(), updatedAt: Date.now() };
  return database.write((transaction) => upsertEntities(transaction, MEASUREMENTS, [row]));
}

export function deleteMeasurement(database: Database, id: string): Promise<void> {
  return database.write((transaction) => deleteEntity(transaction, MEASUREMENTS, id));
}
