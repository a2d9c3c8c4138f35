/**
 * Photos that wait to be resized, so that a termination loses none. `findId` has no foreign key
 * because the find may not be saved yet.
 */
export const PENDING_PHOTOS_SCHEMA = `
CREATE TABLE pendingPhotos (
  id TEXT PRIMARY KEY,
  excursionId TEXT NOT NULL REFERENCES excursions ON DELETE CASCADE,
  findId TEXT,
  fileUri TEXT NOT NULL,
  takenAt INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  lat REAL,
  lon REAL
) STRICT;
CREATE TRIGGER markDeletedOriginalFile AFTER DELETE ON pendingPhotos BEGIN
  INSERT INTO orphanedFiles VALUES (OLD.fileUri) ON CONFLICT DO NOTHING;
END;
`;
