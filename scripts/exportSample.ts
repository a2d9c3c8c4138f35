/** Exports the sample records in every format, with photos. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '~/lib/errors';
import { type ExportRequest, writeExportArchive } from '~/operations/export/writeExportArchive';
import { writeFileBytes } from '~/operations/fileStreams';
import { openNodeRecordStorage } from '../dev/node/recordStorage';
import { withTemporaryDirectory } from '../dev/node/temporaryDirectory';
import { buildExportRequest } from '../dev/records/exportRequest';
import { insertRecords } from '../dev/records/recordSet';
import { SAMPLE_PICTURE_NAMES } from '../dev/records/samplePictures';
import { buildSampleRecords } from '../dev/records/sampleRecords';

const USAGE = 'usage: npm run -s export:sample -- OUT.zip [--german-excel]';
const PICTURE_DIRECTORY = path.join(__dirname, '../dev/public/pictures');

export function exportSampleRecords(
  outputPath: string,
  csvDialect: ExportRequest['csvDialect'],
): Promise<void> {
  return withTemporaryDirectory(async (directory) => {
    const storage = await openNodeRecordStorage(directory);
    const { database, files } = storage;
    try {
      const records = buildSampleRecords();
      await insertRecords(database, records);
      for (const [index, { fileUri }] of records.photos.entries()) {
        const pictureName = SAMPLE_PICTURE_NAMES[index % SAMPLE_PICTURE_NAMES.length];
        const bytes = await readFile(`${PICTURE_DIRECTORY}/${pictureName}`);
        await writeFileBytes(files, files.getStorageUri(fileUri), bytes);
      }
      const scope = { excursionIds: records.excursions.map(({ id }) => id) };
      await writeExportArchive(storage, buildExportRequest({ scope, csvDialect }), outputPath);
    } finally {
      await database.close();
    }
  });
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'german-excel': { type: 'boolean' } },
  });
  const [outputPath] = positionals;
  if (outputPath === undefined || positionals.length > 1) throw new Error(USAGE);
  // npm runs scripts in the project's root; INIT_CWD is where it was called.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', outputPath);
  await exportSampleRecords(absolutePath, values['german-excel'] ? 'germanExcel' : 'standard');
}

if (require.main === module) {
  runCommand().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
