import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { createFakeImageResizer } from '../../dev/fakes/imageResizer';
import { createNodeFiles } from '../../dev/node/files';
import { createNodeSqlite } from '../../dev/node/sqlite';
import { buildExcursion, buildFind, buildPhoto, EXCURSION_ID } from '../../dev/records/builders';
import { insertRecords, readRecords } from '../../dev/records/recordSet';
import { createFaultInjector, type FaultMode } from '../../dev/testing/faultInjector';
import { buildBackupFile } from '../../dev/testing/testBackups';
import { writeTestCapture } from '../../dev/testing/testCapture';
import { createTestDirectory } from '../../dev/testing/testStorage';
import { openRecordsDatabase } from '~/db/recordsDatabase';
import { openImportedDatabase } from '~/db/taxa/schema';
import { deleteIncompleteDatabases, listTaxonDatabases } from '~/db/taxa/taxonDatabases';
import { createId } from '~/lib/ids';
import { createPendingPhoto } from '~/lib/photos/pendingPhoto';
import { createPhotoJobStore } from '~/stores/photoJobStore';
import { restoreBackup } from './backup/restoreBackup';
import { deleteExcursion } from './excursions';
import { writeFileBytes } from './fileStreams';
import { deleteFind } from './findDeletion';
import { saveFind } from './findForm';
import { saveQuickFind } from './quickEntry';
import { createRecordStorage } from './recordStorage';
import { importSpeciesList } from './speciesImport/importSpeciesList';
import { openSpeciesList } from './speciesImport/openSpeciesList';

const SECOND_EXCURSION = buildExcursion({ id: createId() });
const FIRST_FIND = buildFind({ notes: 'first' });
const SECOND_FIND = buildFind({ notes: 'second', excursionId: SECOND_EXCURSION.id });
const NEW_FIND = buildFind({ notes: 'new' });

const STORED_RECORDS = {
  excursions: [buildExcursion(), SECOND_EXCURSION],
  finds: [FIRST_FIND, SECOND_FIND],
  photos: [FIRST_FIND, SECOND_FIND, SECOND_FIND].map(({ id, excursionId }) =>
    buildPhoto({ findId: id, excursionId }),
  ),
};

const INITIAL_STATE = {
  finds: ['first', 'second'],
  photoCount: 3,
  importedNameCounts: [] as number[],
  missingFiles: [],
  orphanedFiles: [],
};

/** Opens the storage under `directory` and runs the app's start-up recovery. */
async function startApp(directory: string) {
  const injector = createFaultInjector();
  const files = injector.wrapService(createNodeFiles(directory));
  const sqlite = injector.wrapService(createNodeSqlite(directory));
  const storage = createRecordStorage(await openRecordsDatabase(sqlite), files);
  const importedDatabase = await openImportedDatabase(sqlite);
  const photoJobs = createPhotoJobStore({
    imageResizer: createFakeImageResizer({ files }),
  }).getState();
  await Promise.all([
    photoJobs.resumeJobs(storage),
    storage.deleteOrphanedFiles(),
    deleteIncompleteDatabases(importedDatabase),
  ]);
  return { injector, files, storage, importedDatabase, photoJobs };
}

type RunningApp = Awaited<ReturnType<typeof startApp>>;
type Operation = (app: RunningApp) => Promise<unknown>;

async function readStateAfterRestart(directory: string) {
  const { injector, files, storage, importedDatabase } = await startApp(directory);
  const { finds, photos } = await readRecords(storage.database);
  const databases = await listTaxonDatabases(importedDatabase);
  await injector.closeResources();
  const photoDirectory = files.getStorageUri('photos');
  const filePaths = existsSync(photoDirectory)
    ? readdirSync(photoDirectory).map((name) => `photos/${name}`)
    : [];
  const rowPaths = photos.map((photo) => photo.fileUri);
  return {
    finds: finds.map((find) => find.notes),
    photoCount: photos.length,
    importedNameCounts: databases.map((database) => database.recordCount),
    missingFiles: rowPaths.filter((path) => !filePaths.includes(path)),
    orphanedFiles: filePaths.filter((path) => !rowPaths.includes(path)),
  };
}

/** Runs `operation` once per database or file call, failing that call, and once more without a fault. */
async function runWithEachFault(operation: Operation, mode: FaultMode) {
  const outcomes = [];
  for (let callIndex = 0, hasFault = true; hasFault; callIndex++) {
    const directory = createTestDirectory();
    const app = await startApp(directory);
    await insertRecords(app.storage.database, STORED_RECORDS);
    for (const { fileUri } of STORED_RECORDS.photos)
      await writeFileBytes(app.files, app.files.getStorageUri(fileUri), new Uint8Array(1));

    app.injector.scheduleFault(callIndex, mode);
    const [{ status }] = await Promise.allSettled([operation(app)]);
    hasFault = app.injector.hasInjectedFault();
    await app.injector.closeResources();

    outcomes.push({
      isConfirmed: status === 'fulfilled',
      state: await readStateAfterRestart(directory),
    });
  }
  return outcomes;
}

async function capturePhoto({ storage, files, photoJobs }: RunningApp) {
  const photo = createPendingPhoto({ excursionId: EXCURSION_ID, findId: FIRST_FIND.id }, null, 0);
  await photoJobs.addJob(storage, photo, await writeTestCapture(files));
}

async function importTwoNames({ files, importedDatabase }: RunningApp) {
  const uri = `${createTestDirectory()}/list.csv`;
  writeFileSync(uri, 'scientificName\nAdonis vernalis\nCarex humilis\n');
  await importSpeciesList(
    { database: importedDatabase, files },
    await openSpeciesList(files, uri),
    'Heath',
  );
}

async function restoreNewFind({ storage }: RunningApp) {
  const uri = await buildBackupFile({
    excursions: [buildExcursion()],
    finds: [NEW_FIND],
    photos: [buildPhoto({ findId: NEW_FIND.id })],
  });
  await restoreBackup(storage, uri);
}

const SCENARIOS: [string, Operation, Partial<typeof INITIAL_STATE>][] = [
  [
    'saving a find',
    ({ storage }) => saveFind(storage.database, NEW_FIND),
    { finds: ['first', 'second', 'new'] },
  ],
  [
    'quick entry',
    ({ storage }) => saveQuickFind(storage.database, NEW_FIND),
    { finds: ['first', 'second', 'new'] },
  ],
  ['capturing a photo', capturePhoto, { photoCount: 4 }],
  [
    'deleting a find',
    ({ storage }) => deleteFind(storage, SECOND_FIND.id, 'deletePhotos'),
    { finds: ['first'], photoCount: 1 },
  ],
  [
    'deleting an excursion',
    ({ storage }) => deleteExcursion(storage, SECOND_EXCURSION.id),
    { finds: ['first'], photoCount: 1 },
  ],
  ['importing a species list', importTwoNames, { importedNameCounts: [2] }],
  ['restoring a backup', restoreNewFind, { finds: ['first', 'second', 'new'], photoCount: 4 }],
];

describe.each(['failure', 'termination'] as const)('with a %s at each call in turn', (mode) => {
  it.each(SCENARIOS)(
    '%s is atomic, and complete if it was confirmed',
    async (_name, operation, changes) => {
      const completeState = { ...INITIAL_STATE, ...changes };

      const outcomes = await runWithEachFault(operation, mode);

      expect(outcomes.at(0)?.isConfirmed).toBe(false);
      expect(outcomes.at(-1)?.isConfirmed).toBe(true);
      for (const { isConfirmed, state } of outcomes) {
        expect(isConfirmed ? [completeState] : [INITIAL_STATE, completeState]).toContainEqual(
          state,
        );
      }
    },
  );
});
