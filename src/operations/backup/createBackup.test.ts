import { existsSync, readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { CancelledError } from '~/lib/async/cancellation';
import { buildExcursion, buildFind, buildPhoto } from '../../../dev/records/builders';
import { createStorageWithFiles, writeBackupFile } from '../../../dev/testing/testBackups';
import { createTestStorage } from '../../../dev/testing/testStorage';
import { deleteExcursion } from '../excursions';
import { createBackup } from './createBackup';

const excursion = buildExcursion();
const photo = buildPhoto({ id: '00000000-0000-4000-8000-0000000000f1' });
const records = { excursions: [excursion], finds: [buildFind(), buildFind()], photos: [photo] };

function readManifest(uri: string) {
  return JSON.parse(strFromU8(unzipSync(readFileSync(uri))['manifest.json']!));
}

it('states the format, the record counts and the entry sizes in the manifest', async () => {
  const uri = await writeBackupFile(await createStorageWithFiles(records));

  expect(readManifest(uri)).toMatchObject({
    format: 'backup/1',
    recordCounts: { templates: 1, sites: 0, excursions: 1, finds: 2, photos: 1 },
    entryByteCounts: {
      'records/sites.jsonl': 0,
      'photos/00000000-0000-4000-8000-0000000000f1.jpg': 45,
    },
  });
});

it('counts the photos whose file is missing', async () => {
  const storage = await createTestStorage(records);

  const result = await createBackup(storage, storage.files.getCacheUri('backup.zip'));

  expect(result).toEqual({ missingPhotoCount: 1 });
});

it('is not affected by a deletion that starts during the backup', async () => {
  const storage = await createStorageWithFiles(records);

  const [uri] = await Promise.all([
    writeBackupFile(storage),
    deleteExcursion(storage, excursion.id),
  ]);

  expect(readManifest(uri)).toMatchObject({
    recordCounts: { excursions: 1, finds: 2 },
    entryByteCounts: { [photo.fileUri]: 45 },
  });
});

it('leaves no file when it is cancelled', async () => {
  const storage = await createStorageWithFiles(records);
  const uri = storage.files.getCacheUri('backup.zip');
  const controller = new AbortController();

  const backup = createBackup(storage, uri, {
    signal: controller.signal,
    onProgress: ({ stage }) => stage === 'photos' && controller.abort(),
  });

  await expect(backup).rejects.toThrow(CancelledError);
  expect(existsSync(uri)).toBe(false);
});
