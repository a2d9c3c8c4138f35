import { createTestServices } from '../../dev/testing/testServices';
import { createTaxaStore } from './taxaStore';

it('reports a failed installation, and succeeds on retry', async () => {
  const { sqlite, referenceDatabase } = createTestServices();
  const openConnection = jest
    .fn(referenceDatabase.openConnection)
    .mockImplementationOnce(async (onInstallStart) => {
      onInstallStart();
      throw new Error('ENOSPC');
    });
  const store = createTaxaStore({ sqlite, referenceDatabase: { openConnection } });
  const statuses: string[] = [];
  store.subscribe(({ status }) => statuses.push(status));

  await store.getState().openTaxa();
  await store.getState().openTaxa();

  expect(statuses).toEqual(['opening', 'installing', 'failed', 'opening', 'ready']);
});

it('opens the files once for two overlapping calls', async () => {
  const { sqlite, referenceDatabase } = createTestServices();
  const openConnection = jest.fn(referenceDatabase.openConnection);
  const { openTaxa } = createTaxaStore({
    sqlite,
    referenceDatabase: { openConnection },
  }).getState();

  await Promise.all([openTaxa(), openTaxa()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});
