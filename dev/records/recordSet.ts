import type { Database } from '~/db/connection';
import { selectEntities, type Table, upsertEntities } from '~/db/table';
import * as tables from '~/db/tables';
import type {
  Attribute,
  Excursion,
  Find,
  Measurement,
  Photo,
  Series,
  Site,
  Template,
} from '~/lib/entities';

export interface RecordSet {
  templates?: Template[];
  sites?: Site[];
  excursions?: Excursion[];
  finds?: Find[];
  attributes?: Attribute[];
  photos?: Photo[];
  series?: Series[];
  measurements?: Measurement[];
}

export function insertRecords(database: Database, records: RecordSet): Promise<void> {
  return database.write(async (transaction) => {
    await upsertEntities(transaction, tables.TEMPLATES, records.templates ?? []);
    await upsertEntities(transaction, tables.SITES, records.sites ?? []);
    await upsertEntities(transaction, tables.EXCURSIONS, records.excursions ?? []);
    await upsertEntities(transaction, tables.FINDS, records.finds ?? []);
    await upsertEntities(transaction, tables.ATTRIBUTES, records.attributes ?? []);
    await upsertEntities(transaction, tables.PHOTOS, records.photos ?? []);
    await upsertEntities(transaction, tables.SERIES, records.series ?? []);
    await upsertEntities(transaction, tables.MEASUREMENTS, records.measurements ?? []);
  });
}

/** Reads every record, in insertion order. */
export async function readRecords(database: Database): Promise<Required<RecordSet>> {
  function readTable<Entity>(table: Table<Entity>): Promise<Entity[]> {
    return selectEntities(database, table, `SELECT * FROM ${table.name} ORDER BY rowid`);
  }
  return {
    templates: await readTable(tables.TEMPLATES),
    sites: await readTable(tables.SITES),
    excursions: await readTable(tables.EXCURSIONS),
    finds: await readTable(tables.FINDS),
    attributes: await readTable(tables.ATTRIBUTES),
    photos: await readTable(tables.PHOTOS),
    series: await readTable(tables.SERIES),
    measurements: await readTable(tables.MEASUREMENTS),
  };
}
