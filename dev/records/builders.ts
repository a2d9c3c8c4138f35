/**
 * Entity factories for tests, benchmarks and sample data. Excursions, templates, sites and series
 * have a fixed default ID, and their children refer to it by default.
 */
import {
  type Attribute,
  BASIC_TEMPLATE_ID,
  type Excursion,
  type Find,
  type Identification,
  type Measurement,
  type Photo,
  type Series,
  type Site,
  type Template,
} from '~/lib/entities';
import { createId } from '~/lib/ids';
import type { LocationFix } from '~/lib/position/location';
import { getToday } from '~/lib/time/localTime';

export const EXCURSION_ID = '00000000-0000-4000-8000-0000000000e1';
export const TEMPLATE_ID = '00000000-0000-4000-8000-0000000000a1';
export const SITE_ID = '00000000-0000-4000-8000-0000000000c1';
export const SERIES_ID = '00000000-0000-4000-8000-0000000000d1';

/** 15 May 2027, 09:00 in Berlin. */
export const DEFAULT_TIME_MS = Date.parse('2027-05-15T09:00:00+02:00');

const TIMESTAMPS = { createdAt: DEFAULT_TIME_MS, updatedAt: DEFAULT_TIME_MS };

export function buildExcursion(overrides: Partial<Excursion> = {}): Excursion {
  return {
    id: EXCURSION_ID,
    name: 'Isarauen North',
    date: '2027-05-15',
    observers: '',
    templateId: BASIC_TEMPLATE_ID,
    siteId: null,
    notes: '',
    startedAt: null,
    endedAt: null,
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildActiveExcursion(overrides: Partial<Excursion> = {}): Excursion {
  const nowMs = Date.now();
  return buildExcursion({ date: getToday(), startedAt: nowMs, updatedAt: nowMs, ...overrides });
}

export function buildIdentification(overrides: Partial<Identification> = {}): Identification {
  const scientificName = overrides.scientificName ?? 'Bellis perennis';
  return {
    taxonId: null,
    taxonDatabaseId: null,
    scientificName,
    enteredName: scientificName,
    nameStatus: 'verified',
    author: '',
    rank: 'species',
    family: '',
    kingdom: 'Plantae',
    organismGroup: null,
    vernacularDe: '',
    vernacularEn: '',
    ...overrides,
  };
}

export function buildFind(overrides: Partial<Find> = {}): Find {
  const hasPosition = overrides.lat !== null;
  return {
    id: createId(),
    excursionId: EXCURSION_ID,
    templateId: BASIC_TEMPLATE_ID,
    ...buildIdentification(overrides),
    lat: 48.24731,
    lon: 11.67102,
    accuracyM: hasPosition ? 4 : null,
    altitudeM: null,
    altitudeDatum: null,
    positionSource: hasPosition ? 'gps' : 'none',
    observedAt: DEFAULT_TIME_MS,
    utcOffsetMinutes: 120,
    count: null,
    values: {},
    notes: '',
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: TEMPLATE_ID,
    name: 'Breeding birds',
    version: 1,
    importedVersion: null,
    builtIn: false,
    deletedAt: null,
    ...TIMESTAMPS,
    ...overrides,
  };
}

/** Belongs to the built-in template unless `overrides` names a template or a find. */
export function buildAttribute(overrides: Partial<Attribute> = {}): Attribute {
  return {
    id: createId(),
    templateId: overrides.findId ? null : BASIC_TEMPLATE_ID,
    findId: null,
    label: 'Habitat',
    key: 'habitat',
    type: 'text',
    required: false,
    options: [],
    unit: null,
    min: null,
    max: null,
    order: 0,
    deletedAt: null,
    updatedAt: DEFAULT_TIME_MS,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createId();
  return {
    id,
    excursionId: EXCURSION_ID,
    findId: null,
    draftFindId: null,
    fileUri: `photos/${id}.jpg`,
    byteCount: 50_000,
    takenAt: DEFAULT_TIME_MS,
    utcOffsetMinutes: 120,
    lat: null,
    lon: null,
    width: 1024,
    height: 768,
    updatedAt: DEFAULT_TIME_MS,
    ...overrides,
  };
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: SITE_ID,
    name: 'Gravel pit',
    lat: 48.26,
    lon: 11.69,
    accuracyM: null,
    notes: '',
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildSeries(overrides: Partial<Series> = {}): Series {
  return {
    id: SERIES_ID,
    excursionId: overrides.siteId ? null : EXCURSION_ID,
    siteId: null,
    findId: null,
    name: 'Pond 2 gauge',
    parameter: 'Water level',
    unit: 'cm',
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  return {
    id: createId(),
    seriesId: SERIES_ID,
    at: DEFAULT_TIME_MS,
    utcOffsetMinutes: 120,
    value: 41,
    note: '',
    updatedAt: DEFAULT_TIME_MS,
    ...overrides,
  };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    lat: 48.24731,
    lon: 11.67102,
    accuracyM: 4,
    altitudeM: 0,
    altitudeAccuracyM: 0,
    altitudeDatum: 'seaLevel',
    timestampMs: DEFAULT_TIME_MS,
    ...overrides,
  };
}
