/**
 * The entities of `records.db`. Fields that end in `At` are epoch milliseconds, and coordinates
 * are WGS84 degrees.
 */

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Excursion {
  id: string;
  name: string;
  /** Calendar date as `YYYY-MM-DD`, independent of any time zone. */
  date: string;
  observers: string;
  templateId: string;
  siteId: string | null;
  notes: string;
  /** The excursion is active while `startedAt` is set and `endedAt` is null. */
  startedAt: number | null;
  endedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export const ORGANISM_GROUPS = [
  'birds',
  'mammals',
  'reptiles',
  'amphibians',
  'fishes',
  'butterflies',
  'dragonflies',
  'grasshoppers',
  'beetles',
  'fungi',
] as const;

export type OrganismGroup = (typeof ORGANISM_GROUPS)[number];

export type NameStatus = 'verified' | 'synonym' | 'unverified';

/**
 * A find's copy of its taxon, which outlives a deleted or updated database. It describes the
 * accepted name. Unknown text is the empty string.
 */
export interface Identification {
  taxonId: string | null;
  taxonDatabaseId: string | null;
  scientificName: string;
  /** The name that the user chose or typed; differs from `scientificName` for a synonym. */
  enteredName: string;
  nameStatus: NameStatus;
  author: string;
  /** Lowercase English, such as `species`. */
  rank: string;
  family: string;
  /** Scientific name of the kingdom, such as `Animalia`. */
  kingdom: string;
  organismGroup: OrganismGroup | null;
  vernacularDe: string;
  vernacularEn: string;
}

export type PositionSource = 'gps' | 'manual' | 'none';

/** iOS reports altitude above sea level, Android above the WGS84 ellipsoid. */
export type AltitudeDatum = 'seaLevel' | 'ellipsoid';

export interface Position {
  /** `lat` and `lon` are null exactly if `positionSource` is `none`. */
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  altitudeM: number | null;
  altitudeDatum: AltitudeDatum | null;
  positionSource: PositionSource;
}

/** A `date` attribute stores `YYYY-MM-DD`. */
export type AttributeValue = string | number | boolean;

/** Values by attribute ID. An unanswered attribute has no entry. */
export type AttributeValues = Record<string, AttributeValue>;

export interface Find extends Identification, Position {
  id: string;
  excursionId: string;
  templateId: string;
  observedAt: number;
  utcOffsetMinutes: number;
  /** Null is not counted; 0 is searched for and absent. */
  count: number | null;
  values: AttributeValues;
  notes: string;
  createdAt: number;
  updatedAt: number;
}

export const ATTRIBUTE_TYPES = ['text', 'number', 'integer', 'choice', 'boolean', 'date'] as const;

export type AttributeType = (typeof ATTRIBUTE_TYPES)[number];

export interface Attribute {
  id: string;
  /** Exactly one of `templateId` and `findId` is set. */
  templateId: string | null;
  findId: string | null;
  label: string;
  key: string;
  type: AttributeType;
  required: boolean;
  options: string[];
  unit: string | null;
  min: number | null;
  max: number | null;
  order: number;
  deletedAt: number | null;
  updatedAt: number;
}

/** The built-in template has the same ID on every phone, so that backups merge. */
export const BASIC_TEMPLATE_ID = 'b0a51c00-0000-4000-8000-000000000001';
export const BASIC_TEMPLATE_NAME = 'Basic find';

export interface Template {
  id: string;
  name: string;
  version: number;
  /** The version of the imported file. It equals `version` until the template is edited. */
  importedVersion: number | null;
  builtIn: boolean;
  deletedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export interface Photo {
  id: string;
  excursionId: string;
  findId: string | null;
  /** The ID that the photo's find will have once its form is saved. */
  draftFindId: string | null;
  /** Relative to the storage directory, which moves with every iOS update. */
  fileUri: string;
  byteCount: number;
  takenAt: number;
  utcOffsetMinutes: number;
  lat: number | null;
  lon: number | null;
  width: number;
  height: number;
  updatedAt: number;
}

export interface Site {
  id: string;
  name: string;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  notes: string;
  createdAt: number;
  updatedAt: number;
}

export interface Series {
  id: string;
  /** A site's series has no `excursionId`, so it outlives every visit. */
  excursionId: string | null;
  siteId: string | null;
  findId: string | null;
  name: string;
  parameter: string;
  unit: string;
  createdAt: number;
  updatedAt: number;
}

export interface Measurement {
  id: string;
  seriesId: string;
  at: number;
  utcOffsetMinutes: number;
  value: number;
  note: string;
  updatedAt: number;
}

export const EXPORT_FORMATS = ['csv', 'darwinCore', 'kml', 'gpx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_CHANNELS = ['email', 'lan', 'files'] as const;
export type ExportChannel = (typeof EXPORT_CHANNELS)[number];

export interface ExportJob {
  id: string;
  /** Null if the export covers several excursions. */
  excursionId: string | null;
  formats: ExportFormat[];
  includePhotos: boolean;
  channel: ExportChannel;
  status: 'building' | 'ready' | 'sent' | 'failed';
  /** Relative to the cache directory. */
  fileUri: string;
  error: string | null;
  createdAt: number;
  updatedAt: number;
}
