import { listPendingPhotos } from '~/db/pendingPhotos';
import { openRecordsDatabase } from '~/db/recordsDatabase';
import { createPendingPhoto } from '~/lib/photos/pendingPhoto';
import { stagePhoto } from '~/operations/photos';
import { createRecordStorage } from '~/operations/recordStorage';
import { buildExcursion, EXCURSION_ID } from '../../dev/records/builders';
import { insertRecords, readRecords } from '../../dev/records/recordSet';
import { writeTestCapture } from '../../dev/testing/testCapture';
import { createTestServices } from '../../dev/testing/testServices';
import { createPhotoJobStore } from './photoJobStore';

const SCOPE = { excursionId: EXCURSION_ID, findId: null };

async function createFixture() {
  const { sqlite, files, imageResizer, simulation } = createTestServices();
  const storage = createRecordStorage(await openRecordsDatabase(sqlite), files);
  await insertRecords(storage.database, { excursions: [buildExcursion()] });
  const resizeImage = jest.fn(imageResizer.resizeImage);
  const setDiskFull = (isDiskFull: boolean) => simulation.setState({ isDiskFull });
  return {
    storage,
    resizeImage,
    setDiskFull,
    store: createPhotoJobStore({ imageResizer: { resizeImage } }),
    photo: createPendingPhoto(SCOPE, null, 1),
    captureUri: await writeTestCapture(files),
    countPhotos: async () => (await readRecords(storage.database)).photos.length,
    /** Runs `task` at the start of one further resize. */
    interceptResize(task: () => unknown) {
      resizeImage.mockImplementationOnce(async (uri) => {
        await task();
        return imageResizer.resizeImage(uri);
      });
    },
  };
}

it('lists a job until its photo is saved', async () => {
  const { store, storage, photo, captureUri, countPhotos } = await createFixture();

  const completion = store.getState().addJob(storage, photo, captureUri);
  expect(store.getState().jobs).toHaveLength(1);
  await completion;

  expect(store.getState().jobs).toEqual([]);
  expect(await countPhotos()).toBe(1);
});

it('starts a resize only after the previous photo is saved', async () => {
  const { store, storage, photo, captureUri, countPhotos, interceptResize } = await createFixture();
  const secondCaptureUri = await writeTestCapture(storage.files);
  const photoCounts: number[] = [];
  interceptResize(async () => photoCounts.push(await countPhotos()));
  interceptResize(async () => photoCounts.push(await countPhotos()));

  await Promise.all([
    store.getState().addJob(storage, photo, captureUri),
    store.getState().addJob(storage, createPendingPhoto(SCOPE, null, 2), secondCaptureUri),
  ]);

  expect(photoCounts).toEqual([0, 1]);
});

describe.each(['staging', 'resizing'])('if the disk fills before %s', (stage) => {
  async function createFailedJob() {
    const fixture = await createFixture();
    const { store, storage, photo, captureUri, setDiskFull, interceptResize } = fixture;
    if (stage === 'staging') setDiskFull(true);
    else interceptResize(() => setDiskFull(true));
    const completion = store.getState().addJob(storage, photo, captureUri);
    await expect(completion).rejects.toThrow(/disk is full|ENOSPC/);
    return fixture;
  }

  it('keeps the job with its error, and inserts no row', async () => {
    const { store, countPhotos } = await createFailedJob();

    expect(store.getState().jobs).toMatchObject([{ error: expect.any(Error) }]);
    expect(await countPhotos()).toBe(0);
  });

  it('saves the photo once after a double retry', async () => {
    const { store, storage, photo, setDiskFull, resizeImage, countPhotos } =
      await createFailedJob();
    setDiskFull(false);
    resizeImage.mockClear();

    const { retryJob } = store.getState();
    await Promise.all([retryJob(storage, photo.id), retryJob(storage, photo.id)]);

    expect(resizeImage).toHaveBeenCalledTimes(1);
    expect(await countPhotos()).toBe(1);
  });

  it('discards the job permanently while the disk is still full', async () => {
    const { store, storage, captureUri, setDiskFull, countPhotos } = await createFailedJob();

    await store.getState().discardJob(storage, store.getState().jobs[0]!);
    setDiskFull(false);
    await store.getState().resumeJobs(storage);

    expect(store.getState().jobs).toEqual([]);
    expect(await countPhotos()).toBe(0);
    expect(await listPendingPhotos(storage.database)).toEqual([]);
    expect(await storage.files.getByteCount(captureUri)).toBeNull();
  });
});

it('saves a staged photo after a termination and a purged cache', async () => {
  const { store, storage, photo, captureUri, countPhotos } = await createFixture();
  await stagePhoto(storage, photo, captureUri);
  await storage.files.deleteDirectory(storage.files.getCacheUri(''));

  await store.getState().resumeJobs(storage);

  expect(await countPhotos()).toBe(1);
});
