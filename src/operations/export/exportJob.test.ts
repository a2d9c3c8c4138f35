import { existsSync, readFileSync } from 'node:fs';
import { listExportJobs } from '~/db/exportJobs';
import { MS_PER_DAY } from '~/lib/time/localTime';
import { createTestServices } from '../../../dev/testing/testServices';
import { createTestDirectory, createTestStorage } from '../../../dev/testing/testStorage';
import { writeFileBytes } from '../fileStreams';
import type { RecordStorage } from '../recordStorage';
import { deleteExpiredExports } from './deleteExpiredExports';
import { type Archive, type Delivery, type JobRequest, runExportJob } from './exportJob';
import { saveArchive } from './saveArchive';

const REQUEST: JobRequest = {
  fileName: 'Heath.zip',
  estimatedByteCount: 3,
  contents: { excursionId: null, formats: ['csv'], includePhotos: false },
};

function runJob(
  storage: RecordStorage,
  deliverArchive: (archive: Archive) => Promise<Delivery>,
  content = 'zip',
) {
  return runExportJob(storage, REQUEST, 'files', {
    writeArchive: (uri) => writeFileBytes(storage.files, uri, Buffer.from(content)),
    deliverArchive,
  });
}

async function readJobs({ database, files }: RecordStorage) {
  const jobs = await listExportJobs(database);
  return jobs.map(({ status, error, fileUri }) => ({
    status,
    error,
    hasFile: existsSync(files.getCacheUri(fileUri)),
  }));
}

it('records a delivery and deletes the cached zip', async () => {
  const storage = await createTestStorage();

  await runJob(storage, async () => ({ channel: 'lan', status: 'sent' }));

  expect(await readJobs(storage)).toEqual([{ status: 'sent', error: null, hasFile: false }]);
});

it('records the cause of a failure and leaves no file', async () => {
  const storage = await createTestStorage();

  await expect(runJob(storage, () => Promise.reject(new Error('EIO')))).rejects.toThrow('EIO');

  expect(await readJobs(storage)).toEqual([{ status: 'failed', error: 'EIO', hasFile: false }]);
});

it('refuses a job whose estimated size exceeds the free space', async () => {
  const storage = await createTestStorage();
  const files = { ...storage.files, getFreeByteCount: async () => 2 };

  await expect(runJob({ ...storage, files }, jest.fn())).rejects.toThrow(
    'ENOSPC: 3 bytes needed, 2 free',
  );
});

it.each([
  [6, true],
  [8, false],
])('at a launch after %d days, an attachment exists: %p', async (dayCount, expectedExistence) => {
  const storage = await createTestStorage();
  let attachmentUri = '';
  await runJob(storage, async ({ uri }) => {
    attachmentUri = uri;
    return { channel: 'email', status: 'ready' };
  });
  jest.useFakeTimers({ now: Date.now() + dayCount * MS_PER_DAY, advanceTimers: true });

  await deleteExpiredExports(storage);

  expect(existsSync(attachmentUri)).toBe(expectedExistence);
});

it('deletes the zip of a job that a termination interrupted', async () => {
  const storage = await createTestStorage();
  const { uri } = await new Promise<Archive>((resolve) => {
    void runJob(storage, (archive) => new Promise(() => resolve(archive)));
  });

  await deleteExpiredExports(storage);

  expect(existsSync(uri)).toBe(false);
  expect(await readJobs(storage)).toEqual([]);
});

it('never overwrites an earlier export in the shared directory', async () => {
  const rootDirectory = createTestDirectory();
  const services = createTestServices(rootDirectory);
  const storage = await createTestStorage({}, rootDirectory);
  async function deliverArchive(archive: Archive): Promise<Delivery> {
    await saveArchive(services, archive, rootDirectory);
    return { channel: 'files', status: 'sent' };
  }

  for (const content of ['first', 'second', 'third'])
    await runJob(storage, deliverArchive, content);

  const fileNames = ['Heath.zip', 'Heath_2.zip', 'Heath_3.zip'];
  const contents = fileNames.map((name) => readFileSync(`${rootDirectory}/${name}`, 'utf8'));
  expect(contents).toEqual(['first', 'second', 'third']);
});
