import type {
  Attribute,
  Excursion,
  Find,
  Measurement,
  Photo,
  Series,
  Site,
  Template,
} from '../entities';

/** A photo without the fields that mean something on one phone only. */
export type PhotoRecord = Omit<Photo, 'fileUri' | 'draftFindId'>;

export interface BackupRecords {
  templates: Template;
  sites: Site;
  excursions: Excursion;
  finds: Find;
  attributes: Attribute;
  photos: PhotoRecord;
  series: Series;
  measurements: Measurement;
}

export type RecordType = keyof BackupRecords;

/** A record refers only to records of the types before its own. */
export const RECORD_TYPES: readonly RecordType[] = [
  'templates',
  'sites',
  'excursions',
  'finds',
  'attributes',
  'photos',
  'series',
  'measurements',
];

export type RecordCounts = Record<RecordType, number>;

export function mapRecordTypes<Value>(
  getValue: (type: RecordType) => Value,
): Record<RecordType, Value> {
  const entries = RECORD_TYPES.map((type) => [type, getValue(type)]);
  return Object.fromEntries(entries);
}

export function sumRecordCounts(recordCounts: RecordCounts): number {
  return RECORD_TYPES.reduce((total, type) => total + recordCounts[type], 0);
}
