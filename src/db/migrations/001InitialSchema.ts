import { BASIC_TEMPLATE_ID, BASIC_TEMPLATE_NAME } from '~/lib/entities';
import { PENDING_PHOTOS_SCHEMA } from './001PendingPhotos';
import { SPECIES_TOTALS_SCHEMA } from './001SpeciesTotals';

const COORDINATE_COLUMNS = `
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lon REAL CHECK (lon BETWEEN -180 AND 180) CHECK ((lat IS NULL) = (lon IS NULL))`;

export const INITIAL_SCHEMA = `
CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  version INTEGER NOT NULL,
  importedVersion INTEGER,
  builtIn INTEGER NOT NULL,
  deletedAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

-- updatedAt is 0 so that an edited copy in a backup is always the newer one.
INSERT INTO templates VALUES ('${BASIC_TEMPLATE_ID}', '${BASIC_TEMPLATE_NAME}', 1, NULL, 1, NULL, 0, 0);

CREATE TABLE sites (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  ${COORDINATE_COLUMNS},
  accuracyM REAL,
  notes TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE excursions (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  date TEXT NOT NULL,
  observers TEXT NOT NULL,
  templateId TEXT NOT NULL REFERENCES templates,
  siteId TEXT REFERENCES sites ON DELETE SET NULL,
  notes TEXT NOT NULL,
  startedAt INTEGER,
  endedAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX excursionsByDate ON excursions (date, createdAt);
CREATE INDEX excursionsBySite ON excursions (siteId, date);
CREATE UNIQUE INDEX singleActiveExcursion ON excursions ((endedAt IS NULL))
  WHERE startedAt IS NOT NULL AND endedAt IS NULL;

CREATE TABLE finds (
  id TEXT PRIMARY KEY,
  excursionId TEXT NOT NULL REFERENCES excursions ON DELETE CASCADE,
  templateId TEXT NOT NULL REFERENCES templates,
  taxonId TEXT,
  taxonDatabaseId TEXT,
  scientificName TEXT NOT NULL,
  enteredName TEXT NOT NULL,
  nameStatus TEXT NOT NULL CHECK (nameStatus IN ('verified', 'synonym', 'unverified')),
  author TEXT NOT NULL,
  rank TEXT NOT NULL,
  family TEXT NOT NULL,
  kingdom TEXT NOT NULL,
  organismGroup TEXT,
  vernacularDe TEXT NOT NULL,
  vernacularEn TEXT NOT NULL,
  ${COORDINATE_COLUMNS},
  accuracyM REAL,
  altitudeM REAL,
  altitudeDatum TEXT CHECK (altitudeDatum IN ('seaLevel', 'ellipsoid')),
  positionSource TEXT NOT NULL CHECK (positionSource IN ('gps', 'manual', 'none')),
  observedAt INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  count INTEGER CHECK (count >= 0),
  "values" TEXT NOT NULL,
  notes TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  CHECK ((lat IS NULL) = (positionSource = 'none'))
) STRICT;
CREATE INDEX findsByTime ON finds (excursionId, observedAt, id);
CREATE INDEX findsBySpecies ON finds (scientificName, kingdom, excursionId, createdAt);
-- Covers the map's query, which would otherwise read every row of finds.
CREATE INDEX findsByTemplate ON finds (templateId, excursionId, lat, lon, count, id);
CREATE INDEX findsWithoutPosition ON finds (excursionId) WHERE lat IS NULL;

CREATE TABLE attributes (
  id TEXT PRIMARY KEY,
  templateId TEXT REFERENCES templates ON DELETE CASCADE,
  findId TEXT REFERENCES finds ON DELETE CASCADE,
  label TEXT NOT NULL,
  key TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('text', 'number', 'integer', 'choice', 'boolean', 'date')),
  required INTEGER NOT NULL,
  options TEXT NOT NULL,
  unit TEXT,
  min REAL,
  max REAL,
  "order" INTEGER NOT NULL,
  deletedAt INTEGER,
  updatedAt INTEGER NOT NULL,
  CHECK ((templateId IS NULL) <> (findId IS NULL))
) STRICT;
CREATE INDEX attributesByTemplate ON attributes (templateId, "order");
CREATE INDEX attributesByFind ON attributes (findId, "order");
-- Deleted attributes may repeat a key: a restore hides the second of two that share one.
CREATE UNIQUE INDEX uniqueTemplateKey ON attributes (templateId, key) WHERE deletedAt IS NULL;

CREATE TABLE attributeLocks (
  excursionId TEXT NOT NULL REFERENCES excursions ON DELETE CASCADE,
  attributeId TEXT NOT NULL REFERENCES attributes ON DELETE CASCADE,
  valueJson TEXT NOT NULL,
  PRIMARY KEY (excursionId, attributeId)
) STRICT;

CREATE TABLE findDrafts (
  findId TEXT PRIMARY KEY,
  excursionId TEXT NOT NULL REFERENCES excursions ON DELETE CASCADE,
  stateJson TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  excursionId TEXT NOT NULL REFERENCES excursions ON DELETE CASCADE,
  findId TEXT REFERENCES finds ON DELETE SET NULL,
  draftFindId TEXT,
  fileUri TEXT NOT NULL UNIQUE,
  byteCount INTEGER NOT NULL,
  takenAt INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  ${COORDINATE_COLUMNS},
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX photosByTime ON photos (excursionId, takenAt, id);
CREATE INDEX photosByFind ON photos (findId, takenAt);
CREATE INDEX photosByDraft ON photos (draftFindId) WHERE draftFindId IS NOT NULL;

-- Files without a photo row. The list survives a termination between a commit and the deletion.
CREATE TABLE orphanedFiles (fileUri TEXT PRIMARY KEY) STRICT;
CREATE TRIGGER markDeletedPhotoFile AFTER DELETE ON photos BEGIN
  INSERT INTO orphanedFiles VALUES (OLD.fileUri) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER unmarkInsertedPhotoFile AFTER INSERT ON photos BEGIN
  DELETE FROM orphanedFiles WHERE fileUri = NEW.fileUri;
END;

CREATE TABLE series (
  id TEXT PRIMARY KEY,
  excursionId TEXT REFERENCES excursions ON DELETE CASCADE,
  siteId TEXT REFERENCES sites ON DELETE CASCADE,
  findId TEXT REFERENCES finds ON DELETE SET NULL,
  name TEXT NOT NULL,
  parameter TEXT NOT NULL,
  unit TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  CHECK (excursionId IS NULL OR siteId IS NULL)
) STRICT;
CREATE INDEX seriesByExcursion ON series (excursionId);
CREATE INDEX seriesBySite ON series (siteId);
CREATE INDEX seriesByFind ON series (findId);

CREATE TABLE measurements (
  id TEXT PRIMARY KEY,
  seriesId TEXT NOT NULL REFERENCES series ON DELETE CASCADE,
  at INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  value REAL NOT NULL,
  note TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX measurementsByTime ON measurements (seriesId, at, value);

CREATE TABLE exportJobs (
  id TEXT PRIMARY KEY,
  excursionId TEXT REFERENCES excursions ON DELETE SET NULL,
  formats TEXT NOT NULL,
  includePhotos INTEGER NOT NULL,
  channel TEXT NOT NULL CHECK (channel IN ('email', 'lan', 'files')),
  status TEXT NOT NULL CHECK (status IN ('building', 'ready', 'sent', 'failed')),
  fileUri TEXT NOT NULL,
  error TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

${SPECIES_TOTALS_SCHEMA}
${PENDING_PHOTOS_SCHEMA}
`;
