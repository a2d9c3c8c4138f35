import type { SqlValue } from '~/services/sqlite';
import type { SqlReader, Transaction } from './connection';

/** SQLite's limit on bound parameters in one statement. */
const MAX_PARAMETER_COUNT = 32_766;

/** How a field is stored: unchanged, as 0 or 1, or as JSON text. */
export type ColumnType = 'plain' | 'boolean' | 'json';

/** A table whose columns are the fields of `Entity` and whose primary key is `id`. */
export interface Table<Entity> {
  name: string;
  columns: Record<keyof Entity & string, ColumnType>;
}

function getColumns<Entity>(table: Table<Entity>): [keyof Entity & string, ColumnType][] {
  return Object.entries(table.columns) as [keyof Entity & string, ColumnType][];
}

function encodeValue(value: unknown, columnType: ColumnType): SqlValue {
  if (columnType === 'json') return JSON.stringify(value);
  return columnType === 'boolean' ? Number(value) : (value as SqlValue);
}

/**
 * Runs a query that selects every column of `table`, and decodes its boolean and JSON columns.
 * `Extra` describes further selected columns.
 */
export async function selectEntities<Entity, Extra = unknown>(
  reader: SqlReader,
  table: Table<Entity>,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<(Entity & Extra)[]> {
  const rows = await reader.getRows<Record<string, unknown>>(sql, parameters);
  const encodedColumns = getColumns(table).filter(([, columnType]) => columnType !== 'plain');
  for (const row of rows) {
    for (const [name, columnType] of encodedColumns) {
      row[name] = columnType === 'json' ? JSON.parse(String(row[name])) : row[name] === 1;
    }
  }
  return rows as (Entity & Extra)[];
}

export async function getEntity<Entity>(
  reader: SqlReader,
  table: Table<Entity>,
  id: string,
): Promise<Entity | null> {
  const sql = `SELECT * FROM ${table.name} WHERE id = ?`;
  const [entity] = await selectEntities(reader, table, sql, [id]);
  return entity ?? null;
}

/** Inserts `entities`, or updates the rows with their IDs, in as few statements as possible. */
export async function upsertEntities<Entity>(
  transaction: Transaction,
  table: Table<Entity>,
  entities: readonly NoInfer<Entity>[],
): Promise<void> {
  const columns = getColumns(table);
  const quotedNames = columns.map(([name]) => `"${name}"`);
  const rowPlaceholder = `(${columns.map(() => '?').join()})`;
  // INSERT OR REPLACE would delete the old row first, and cascade to its children.
  const assignments = quotedNames
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let startIndex = 0; startIndex < entities.length; startIndex += batchSize) {
    const batch = entities.slice(startIndex, startIndex + batchSize);
    await transaction.runStatement(
      `INSERT INTO ${table.name} (${quotedNames.join()})
       VALUES ${batch.map(() => rowPlaceholder).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      batch.flatMap((entity) => columns.map(([name, type]) => encodeValue(entity[name], type))),
    );
  }
}

export async function deleteEntity<Entity>(
  transaction: Transaction,
  table: Table<Entity>,
  id: string,
): Promise<void> {
  await transaction.runStatement(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
