import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { createNodeSqlite } from '../../dev/node/sqlite';
import { readRecords } from '../../dev/records/recordSet';
import { registerCleanup } from '../../dev/testing/cleanupAfterEach';
import { createTestDatabase, createTestDirectory } from '../../dev/testing/testStorage';
import { getLatestFindDraft } from './findDrafts';
import { openRecordsDatabase } from './recordsDatabase';

const SELECT_SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

/** Opens a copy of the file that a release wrote. Never regenerate such a fixture. */
async function openReleasedDatabase(version: number) {
  const directory = createTestDirectory();
  writeFileSync(
    `${directory}/records.db`,
    gunzipSync(readFileSync(`${__dirname}/fixtures/records-${version}.db.gz`)),
  );
  const database = await openRecordsDatabase(createNodeSqlite(directory));
  registerCleanup(() => database.close());
  return database;
}

describe('a database of version 1', () => {
  it('gets the schema of a fresh install', async () => {
    const database = await openReleasedDatabase(1);
    const freshDatabase = await createTestDatabase();

    expect(await database.getRows(SELECT_SCHEMA)).toEqual(
      await freshDatabase.getRows(SELECT_SCHEMA),
    );
  });

  it('keeps every record', async () => {
    const records = await readRecords(await openReleasedDatabase(1));

    const rowCounts = Object.fromEntries(
      Object.entries(records).map(([table, rows]) => [table, rows.length]),
    );

    expect(rowCounts).toEqual({
      templates: 3,
      sites: 2,
      excursions: 4,
      finds: 24,
      attributes: 4,
      photos: 6,
      series: 1,
      measurements: 7,
    });
  });

  it('keeps the open draft', async () => {
    expect(await getLatestFindDraft(await openReleasedDatabase(1))).toMatchObject({
      countText: '7',
      notes: 'On the bank',
    });
  });
});
