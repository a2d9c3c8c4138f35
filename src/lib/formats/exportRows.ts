import type { AttributeValue, Excursion, Find, Measurement, Photo, Series } from '../entities';
import type { AttributeColumn } from './attributeColumns';

/** A text file that is written as its header, each serialized row, and its footer. */
export interface FileFormat<Row> {
  fileName: string;
  header: string;
  /** Returns the empty string for a row that the format cannot hold. */
  serializeRow(row: Row): string;
  footer: string;
}

export interface ExcursionRow extends Excursion {
  templateName: string;
  siteName: string | null;
  siteLat: number | null;
  siteLon: number | null;
  findCount: number;
  /** Of the first find, since an excursion stores no offset. Null without finds. */
  utcOffsetMinutes: number | null;
}

export interface FindRow {
  find: Find & { templateName: string };
  excursion: ExcursionRow;
  /** The answered attributes, in column order. */
  attributeValues: ReadonlyMap<AttributeColumn, AttributeValue>;
  /** Paths in the archive. */
  photoPaths: readonly string[];
}

export interface SeriesRow extends Series {
  excursionName: string | null;
  /** The series' own site, or else its excursion's. */
  resolvedSiteId: string | null;
  siteName: string | null;
  scientificName: string | null;
}

export interface MeasurementRow {
  measurement: Measurement;
  series: SeriesRow;
}

export interface PhotoRow {
  photo: Photo & { scientificName: string | null };
  excursion: ExcursionRow;
  /** The path in the archive, or null if the photo's file is missing. */
  path: string | null;
}
