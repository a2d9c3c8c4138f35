const ADD_NEW_FIND = `
  INSERT INTO excursionSpecies VALUES (
    NEW.excursionId, NEW.scientificName, NEW.kingdom, NEW.vernacularDe, NEW.vernacularEn,
    1, NEW.count IS NOT 0, coalesce(NEW.count, 0), NEW.createdAt
  ) ON CONFLICT DO UPDATE SET
    vernacularDe = coalesce(nullif(excluded.vernacularDe, ''), vernacularDe),
    vernacularEn = coalesce(nullif(excluded.vernacularEn, ''), vernacularEn),
    findCount = findCount + 1,
    presenceCount = presenceCount + excluded.presenceCount,
    individualCount = individualCount + excluded.individualCount,
    firstRecordedAt = min(firstRecordedAt, excluded.firstRecordedAt);
  INSERT INTO recordedSpecies VALUES (NEW.scientificName, NEW.kingdom, 1, NEW.createdAt)
  ON CONFLICT DO UPDATE SET
    findCount = findCount + 1,
    lastRecordedAt = max(lastRecordedAt, excluded.lastRecordedAt);`;

const IS_OLD_SPECIES = 'scientificName = OLD.scientificName AND kingdom = OLD.kingdom';

const SUBTRACT_OLD_FIND = `
  UPDATE excursionSpecies SET
    findCount = findCount - 1,
    presenceCount = presenceCount - (OLD.count IS NOT 0),
    individualCount = individualCount - coalesce(OLD.count, 0)
  WHERE excursionId = OLD.excursionId AND ${IS_OLD_SPECIES};
  DELETE FROM excursionSpecies
  WHERE excursionId = OLD.excursionId AND ${IS_OLD_SPECIES} AND findCount = 0;
  UPDATE recordedSpecies SET findCount = findCount - 1 WHERE ${IS_OLD_SPECIES};
  DELETE FROM recordedSpecies WHERE ${IS_OLD_SPECIES} AND findCount = 0;`;

/**
 * The derived tables of the first migration. Triggers keep them current, so that no screen has to
 * count finds. `presenceCount` leaves out absences (count 0).
 */
export const SPECIES_TOTALS_SCHEMA = `
CREATE TABLE excursionSpecies (
  excursionId TEXT NOT NULL,
  scientificName TEXT NOT NULL,
  kingdom TEXT NOT NULL,
  vernacularDe TEXT NOT NULL,
  vernacularEn TEXT NOT NULL,
  findCount INTEGER NOT NULL,
  presenceCount INTEGER NOT NULL,
  individualCount INTEGER NOT NULL,
  firstRecordedAt INTEGER NOT NULL,
  PRIMARY KEY (excursionId, scientificName, kingdom)
) STRICT, WITHOUT ROWID;
CREATE INDEX excursionSpeciesByName ON excursionSpecies (scientificName, kingdom, firstRecordedAt);

CREATE TABLE recordedSpecies (
  scientificName TEXT NOT NULL,
  kingdom TEXT NOT NULL,
  findCount INTEGER NOT NULL,
  lastRecordedAt INTEGER NOT NULL,
  PRIMARY KEY (scientificName, kingdom)
) STRICT, WITHOUT ROWID;
CREATE INDEX recordedSpeciesByTime ON recordedSpecies (lastRecordedAt);

CREATE TRIGGER countInsertedFind AFTER INSERT ON finds BEGIN ${ADD_NEW_FIND} END;
CREATE TRIGGER countDeletedFind AFTER DELETE ON finds BEGIN ${SUBTRACT_OLD_FIND} END;
CREATE TRIGGER countUpdatedFind AFTER UPDATE OF excursionId, scientificName, kingdom, count ON finds
BEGIN ${ADD_NEW_FIND} ${SUBTRACT_OLD_FIND} END;
`;
