import { readdirSync } from 'node:fs';
import { openImportedDatabase } from '~/db/taxa/schema';
import { listTaxonDatabases } from '~/db/taxa/taxonDatabases';
import { writeFileBytes } from '~/operations/fileStreams';
import { createTestServices } from '../../dev/testing/testServices';
import { createImportJobStore } from './importJobStore';

async function openDocument(content = 'Art\nPoa annua\n') {
  const services = createTestServices();
  const { files, simulation } = services;
  const database = await openImportedDatabase(services.sqlite);
  const store = createImportJobStore(services);
  const uri = files.getCacheUri('picked-copy');
  await writeFileBytes(files, uri, Buffer.from(content));
  await store.getState().openDocument({ uri, name: 'Meadow_flora.CSV' });
  const previewJob = store.getState().job;

  function runImport(databaseName: string) {
    if (previewJob.status !== 'previewing') throw new Error(`job status is ${previewJob.status}`);
    return store.getState().runImport(database, { ...previewJob.request, databaseName });
  }
  const listCachedFiles = () => readdirSync(files.getCacheUri(''));
  return { store, database, simulation, runImport, listCachedFiles };
}

describe('createImportJobStore', () => {
  it('suggests the database name from the file name', async () => {
    const { store } = await openDocument();

    expect(store.getState().job).toMatchObject({ request: { databaseName: 'Meadow flora' } });
  });

  it('imports once when it is started twice', async () => {
    const { database, runImport } = await openDocument();

    await Promise.all([runImport('Flora'), runImport('Flora')]);

    expect(await listTaxonDatabases(database)).toMatchObject([{ name: 'Flora', recordCount: 1 }]);
  });

  it('deletes its copy of the file after the import', async () => {
    const { runImport, listCachedFiles } = await openDocument();

    await runImport('Flora');

    expect(listCachedFiles()).toEqual([]);
  });

  it('deletes its copy of a file that cannot be opened', async () => {
    const { store, listCachedFiles } = await openDocument('');

    expect(store.getState().job).toMatchObject({ status: 'failed', request: null });
    expect(listCachedFiles()).toEqual([]);
  });

  it('is idle after a cancellation', async () => {
    const { store, database, runImport } = await openDocument();

    const importRun = runImport('Flora');
    store.getState().cancelImport();
    await importRun;

    expect(store.getState().job).toEqual({ status: 'idle' });
    expect(await listTaxonDatabases(database)).toEqual([]);
  });

  it('repeats a failed import without a new file', async () => {
    const { store, simulation, runImport } = await openDocument();
    simulation.setState({ isDiskFull: true });
    await runImport('Flora');
    simulation.setState({ isDiskFull: false });

    store.getState().reopenPreview();
    await runImport('Flora');

    expect(store.getState().job).toMatchObject({ result: { importedCount: 1 } });
  });
});
