import type { Language } from '~/i18n/languages';
import { getVernacularName } from '../taxa/identification';
import { getDeviceTime } from '../time/localTime';
import type { AttributeColumn } from './attributeColumns';
import type { Column } from './csv';
import type { ExcursionRow, FindRow, MeasurementRow, PhotoRow } from './exportRows';
import { LIST_SEPARATOR, roundAccuracy, roundDegrees, roundMetres, serializeTime } from './values';

/** Each base column has a capital letter, so no attribute key can collide with one. */
export function listFindColumns(
  attributeColumns: readonly AttributeColumn[],
  language: Language,
): Column<FindRow>[] {
  return [
    ['findId', ({ find }) => find.id],
    ['excursionId', ({ excursion }) => excursion.id],
    ['excursionName', ({ excursion }) => excursion.name],
    ['siteName', ({ excursion }) => excursion.siteName],
    ['templateName', ({ find }) => find.templateName],
    ['recordedBy', ({ excursion }) => excursion.observers],
    ['observedAt', ({ find }) => serializeTime(find.observedAt, find.utcOffsetMinutes)],
    ['scientificName', ({ find }) => find.scientificName],
    ['taxonAuthorship', ({ find }) => find.author],
    ['taxonRank', ({ find }) => find.rank],
    ['taxonFamily', ({ find }) => find.family],
    ['taxonKingdom', ({ find }) => find.kingdom],
    ['vernacularName', ({ find }) => getVernacularName(find, language)],
    ['enteredName', ({ find }) => find.enteredName],
    ['nameStatus', ({ find }) => find.nameStatus],
    ['individualCount', ({ find }) => find.count],
    ['decimalLatitude', ({ find }) => roundDegrees(find.lat)],
    ['decimalLongitude', ({ find }) => roundDegrees(find.lon)],
    ['accuracyM', ({ find }) => roundAccuracy(find.accuracyM)],
    ['altitudeM', ({ find }) => roundMetres(find.altitudeM)],
    ['altitudeDatum', ({ find }) => find.altitudeDatum],
    ['positionSource', ({ find }) => find.positionSource],
    ['findNotes', ({ find }) => find.notes],
    ['photoFiles', ({ photoPaths }) => photoPaths.join(LIST_SEPARATOR)],
    ['updatedAt', ({ find }) => serializeTime(find.updatedAt, find.utcOffsetMinutes)],
    ...attributeColumns.map((column): Column<FindRow> => [
      column.name,
      (row) => row.attributeValues.get(column) ?? null,
    ]),
  ];
}

function serializeExcursionTime(timestampMs: number | null, row: ExcursionRow): string | null {
  if (timestampMs === null) return null;
  const utcOffsetMinutes = row.utcOffsetMinutes ?? getDeviceTime(timestampMs).utcOffsetMinutes;
  return serializeTime(timestampMs, utcOffsetMinutes);
}

export const EXCURSION_COLUMNS: Column<ExcursionRow>[] = [
  ['excursionId', (row) => row.id],
  ['excursionName', (row) => row.name],
  ['excursionDate', (row) => row.date],
  ['startedAt', (row) => serializeExcursionTime(row.startedAt, row)],
  ['endedAt', (row) => serializeExcursionTime(row.endedAt, row)],
  ['recordedBy', (row) => row.observers],
  ['templateName', (row) => row.templateName],
  ['siteId', (row) => row.siteId],
  ['siteName', (row) => row.siteName],
  ['siteLatitude', (row) => roundDegrees(row.siteLat)],
  ['siteLongitude', (row) => roundDegrees(row.siteLon)],
  ['findCount', (row) => row.findCount],
  ['excursionNotes', (row) => row.notes],
];

export const MEASUREMENT_COLUMNS: Column<MeasurementRow>[] = [
  ['measurementId', ({ measurement }) => measurement.id],
  ['seriesId', ({ series }) => series.id],
  ['seriesName', ({ series }) => series.name],
  ['parameter', ({ series }) => series.parameter],
  ['unit', ({ series }) => series.unit],
  ['siteId', ({ series }) => series.resolvedSiteId],
  ['siteName', ({ series }) => series.siteName],
  ['excursionId', ({ series }) => series.excursionId],
  ['excursionName', ({ series }) => series.excursionName],
  ['findId', ({ series }) => series.findId],
  ['scientificName', ({ series }) => series.scientificName],
  ['measuredAt', ({ measurement }) => serializeTime(measurement.at, measurement.utcOffsetMinutes)],
  ['value', ({ measurement }) => measurement.value],
  ['note', ({ measurement }) => measurement.note],
];

export const ATTRIBUTE_COLUMNS: Column<AttributeColumn>[] = [
  ['column', (row) => row.name],
  ['key', (row) => row.key],
  ['label', (row) => row.label],
  ['type', (row) => row.type],
  ['unit', (row) => row.unit],
];

export const PHOTO_COLUMNS: Column<PhotoRow>[] = [
  ['photoId', ({ photo }) => photo.id],
  ['photoFile', ({ path }) => path],
  ['findId', ({ photo }) => photo.findId],
  ['scientificName', ({ photo }) => photo.scientificName],
  ['excursionId', ({ excursion }) => excursion.id],
  ['excursionName', ({ excursion }) => excursion.name],
  ['takenAt', ({ photo }) => serializeTime(photo.takenAt, photo.utcOffsetMinutes)],
  ['decimalLatitude', ({ photo }) => roundDegrees(photo.lat)],
  ['decimalLongitude', ({ photo }) => roundDegrees(photo.lon)],
];
