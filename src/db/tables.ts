import type {
  Attribute,
  Excursion,
  ExportJob,
  Find,
  Measurement,
  Photo,
  Series,
  Site,
  Template,
} from '~/lib/entities';
import type { Table } from './table';

export const TEMPLATES: Table<Template> = {
  name: 'templates',
  columns: {
    id: 'plain',
    name: 'plain',
    version: 'plain',
    importedVersion: 'plain',
    builtIn: 'boolean',
    deletedAt: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
};

export const SITES: Table<Site> = {
  name: 'sites',
  columns: {
    id: 'plain',
    name: 'plain',
    lat: 'plain',
    lon: 'plain',
    accuracyM: 'plain',
    notes: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
};

export const EXCURSIONS: Table<Excursion> = {
  name: 'excursions',
  columns: {
    id: 'plain',
    name: 'plain',
    date: 'plain',
    observers: 'plain',
    templateId: 'plain',
    siteId: 'plain',
    notes: 'plain',
    startedAt: 'plain',
    endedAt: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
};

export const FINDS: Table<Find> = {
  name: 'finds',
  columns: {
    id: 'plain',
    excursionId: 'plain',
    templateId: 'plain',
    taxonId: 'plain',
    taxonDatabaseId: 'plain',
    scientificName: 'plain',
    enteredName: 'plain',
    nameStatus: 'plain',
    author: 'plain',
    rank: 'plain',
    family: 'plain',
    kingdom: 'plain',
    organismGroup: 'plain',
    vernacularDe: 'plain',
    vernacularEn: 'plain',
    lat: 'plain',
    lon: 'plain',
    accuracyM: 'plain',
    altitudeM: 'plain',
    altitudeDatum: 'plain',
    positionSource: 'plain',
    observedAt: 'plain',
    utcOffsetMinutes: 'plain',
    count: 'plain',
    values: 'json',
    notes: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
};

export const ATTRIBUTES: Table<Attribute> = {
  name: 'attributes',
  columns: {
    id: 'plain',
    templateId: 'plain',
    findId: 'plain',
    label: 'plain',
    key: 'plain',
    type: 'plain',
    required: 'boolean',
    options: 'json',
    unit: 'plain',
    min: 'plain',
    max: 'plain',
    order: 'plain',
    deletedAt: 'plain',
    updatedAt: 'plain',
  },
};

export const PHOTOS: Table<Photo> = {
  name: 'photos',
  columns: {
    id: 'plain',
    excursionId: 'plain',
    findId: 'plain',
    draftFindId: 'plain',
    fileUri: 'plain',
    byteCount: 'plain',
    takenAt: 'plain',
    utcOffsetMinutes: 'plain',
    lat: 'plain',
    lon: 'plain',
    width: 'plain',
    height: 'plain',
    updatedAt: 'plain',
  },
};

export const SERIES: Table<Series> = {
  name: 'series',
  columns: {
    id: 'plain',
    excursionId: 'plain',
    siteId: 'plain',
    findId: 'plain',
    name: 'plain',
    parameter: 'plain',
    unit: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
};

export const MEASUREMENTS: Table<Measurement> = {
  name: 'measurements',
  columns: {
    id: 'plain',
    seriesId: 'plain',
    at: 'plain',
    utcOffsetMinutes: 'plain',
    value: 'plain',
    note: 'plain',
    updatedAt: 'plain',
  },
};

export const EXPORT_JOBS: Table<ExportJob> = {
  name: 'exportJobs',
  columns: {
    id: 'plain',
    excursionId: 'plain',
    formats: 'json',
    includePhotos: 'boolean',
    channel: 'plain',
    status: 'plain',
    fileUri: 'plain',
    error: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
};
