import { createNodeSqlite } from '../../dev/node/sqlite';
import { createTestDirectory } from '../../dev/testing/testStorage';
import type { SqliteService } from '~/services/sqlite';
import { NewerSchemaError, openMigratedDatabase } from './openMigratedDatabase';

const CREATE_FIRST = 'CREATE TABLE first (id)';
const CREATE_SECOND = 'CREATE TABLE second (id)';

async function migrateAndListTables(sqlite: SqliteService, migrations: string[]) {
  const database = await openMigratedDatabase(sqlite, 'test.db', migrations);
  const rows = await database.getRows<{ name: string }>('SELECT name FROM sqlite_schema');
  await database.close();
  return rows.map((row) => row.name);
}

it('applies only the missing migrations', async () => {
  const sqlite = createNodeSqlite(createTestDirectory());
  await migrateAndListTables(sqlite, [CREATE_FIRST]);

  expect(await migrateAndListTables(sqlite, [CREATE_FIRST, CREATE_SECOND])).toEqual([
    'first',
    'second',
  ]);
});

it('leaves the schema unchanged if a migration fails halfway', async () => {
  const sqlite = createNodeSqlite(createTestDirectory());
  await migrateAndListTables(sqlite, [CREATE_FIRST]);

  await expect(
    migrateAndListTables(sqlite, [CREATE_FIRST, `${CREATE_SECOND}; INVALID`]),
  ).rejects.toThrow('syntax error');

  expect(await migrateAndListTables(sqlite, [CREATE_FIRST])).toEqual(['first']);
});

it('refuses a database with a newer schema', async () => {
  const sqlite = createNodeSqlite(createTestDirectory());
  await migrateAndListTables(sqlite, [CREATE_FIRST, CREATE_SECOND]);

  await expect(migrateAndListTables(sqlite, [CREATE_FIRST])).rejects.toThrow(NewerSchemaError);
});
