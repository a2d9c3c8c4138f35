import { buildChecklistName, writeChecklist } from '../../../dev/records/checklistNames';
import { createTestTaxonStorage } from '../../../dev/testing/referenceDatabase';
import { searchTaxa } from './searchTaxa';
import {
  deleteIncompleteDatabases,
  deleteTaxonDatabase,
  listTaxonDatabases,
} from './taxonDatabases';
import { createTaxonWriter } from './taxonWriter';

/** Writes one batch, and leaves one more name in the writer's buffer. */
async function startImport() {
  const storage = await createTestTaxonStorage();
  const writer = await createTaxonWriter(storage.imported, {
    id: 'sedges',
    name: 'Sedges',
    kind: 'imported',
    version: '2027',
    importedAt: 5,
  });
  await writer.addNames(
    Array.from({ length: 5_001 }, (_value, index) => buildChecklistName(`Carex${index}`)),
  );
  return { storage, writer };
}

it('neither lists nor searches a database before it is complete', async () => {
  const { storage } = await startImport();

  const { results } = await searchTaxa(storage, { text: 'carex', databaseId: null, history: [] });

  expect(results).toEqual([]);
  expect(await listTaxonDatabases(storage.imported)).toEqual([]);
});

it('lists a complete database with its record count', async () => {
  const { storage, writer } = await startImport();

  await writer.completeDatabase();

  expect(await listTaxonDatabases(storage.imported)).toEqual([
    {
      id: 'sedges',
      name: 'Sedges',
      kind: 'imported',
      builtIn: false,
      version: '2027',
      recordCount: 5_001,
      importedAt: 5,
    },
  ]);
});

it('deletes the rows of an interrupted import and keeps a complete one', async () => {
  const { imported } = (await startImport()).storage;
  await writeChecklist(imported, { id: 'firs', kind: 'imported' }, [buildChecklistName('Abies')]);

  await deleteIncompleteDatabases(imported);

  expect(await imported.getRows('SELECT scientificName FROM names')).toEqual([
    { scientificName: 'Abies' },
  ]);
});

it('deletes the search terms of a database', async () => {
  const { imported } = await createTestTaxonStorage();
  await writeChecklist(imported, { id: 'firs', kind: 'imported' }, [buildChecklistName('Abies')]);

  await deleteTaxonDatabase(imported, 'firs');

  expect(await imported.getRows('SELECT * FROM terms')).toEqual([]);
});
