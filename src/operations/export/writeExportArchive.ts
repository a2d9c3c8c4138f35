import { PAGE_SIZE } from '~/db/exportPages';
import type { ExportScope } from '~/db/exportScope';
import de from '~/i18n/locales/de.json';
import en from '~/i18n/locales/en.json';
import type { Language } from '~/i18n/languages';
import type { OperationOptions, Progress } from '~/lib/async/cancellation';
import { createCheckpoint } from '~/lib/async/checkpoint';
import type { ExportFormat } from '~/lib/entities';
import { type Column, createCsvFormat, CSV_DIALECTS } from '~/lib/formats/csv';
import {
  ATTRIBUTE_COLUMNS,
  EXCURSION_COLUMNS,
  listFindColumns,
  MEASUREMENT_COLUMNS,
  PHOTO_COLUMNS,
} from '~/lib/formats/csvTables';
import { ARCHIVE_DESCRIPTOR, OCCURRENCE_FORMAT } from '~/lib/formats/darwinCore';
import type { FileFormat } from '~/lib/formats/exportRows';
import { createGpxFormat } from '~/lib/formats/gpx';
import { createKmlFormat } from '~/lib/formats/kml';
import type { Settings } from '~/lib/settings';
import type { RecordStorage } from '../recordStorage';
import { writeZipFile, type ZipWriter } from '../zipWriter';
import { type ExportSource, openExportSource, type RowReader } from './exportSource';

const DESCRIPTION_LABELS = { en: en.export.description, de: de.export.description };

export interface ExportRequest {
  scope: ExportScope;
  /** The document name in KML and GPX. */
  title: string;
  formats: readonly ExportFormat[];
  includePhotos: boolean;
  csvDialect: Settings['csvDialect'];
  /** Of vernacular names and descriptions. */
  language: Language;
}

export interface ExportProgress extends Progress {
  stage: 'records' | 'photos';
}

function createRowReader<Row>(rows: Row[]): RowReader<Row> {
  return async (onPage) => {
    for (let startIndex = 0; startIndex < rows.length; startIndex += PAGE_SIZE)
      await onPage(rows.slice(startIndex, startIndex + PAGE_SIZE));
  };
}

async function addFile<Row>(
  zip: ZipWriter,
  format: FileFormat<Row>,
  readRows: RowReader<Row>,
): Promise<void> {
  await zip.addTextEntry(format.fileName, async (writeText) => {
    await writeText(format.header);
    await readRows((rows) => writeText(rows.map(format.serializeRow).join('')));
    await writeText(format.footer);
  });
}

async function addRecordFiles(
  zip: ZipWriter,
  source: ExportSource,
  request: ExportRequest,
): Promise<void> {
  const { title, formats, csvDialect, language } = request;
  const { excursions, attributeColumns, photos, readFindRows, readMeasurementRows } = source;
  const labels = DESCRIPTION_LABELS[language];

  function addTable<Row>(
    name: string,
    columns: Column<Row>[],
    readRows: RowReader<Row>,
  ): Promise<void> {
    return addFile(zip, createCsvFormat(name, columns, CSV_DIALECTS[csvDialect]), readRows);
  }

  if (formats.includes('csv')) {
    await addTable('finds.csv', listFindColumns(attributeColumns, language), readFindRows);
    await addTable('excursions.csv', EXCURSION_COLUMNS, createRowReader(excursions));
    await addTable('measurements.csv', MEASUREMENT_COLUMNS, readMeasurementRows);
    await addTable('attributes.csv', ATTRIBUTE_COLUMNS, createRowReader(attributeColumns));
  }
  if (formats.includes('darwinCore')) {
    await addFile(zip, OCCURRENCE_FORMAT, readFindRows);
    await zip.addTextEntry('meta.xml', (writeText) => writeText(ARCHIVE_DESCRIPTOR));
  }
  if (formats.includes('kml')) await addFile(zip, createKmlFormat(title, labels), readFindRows);
  if (formats.includes('gpx')) await addFile(zip, createGpxFormat(title, labels), readFindRows);
  if (photos.length > 0) await addTable('photos.csv', PHOTO_COLUMNS, createRowReader(photos));
}

/** Streams the export zip to `uri`. A photo whose file is missing is counted and left out. */
export async function writeExportArchive(
  storage: RecordStorage,
  request: ExportRequest,
  uri: string,
  { onProgress, signal }: OperationOptions<ExportProgress> = {},
): Promise<{ missingPhotoCount: number }> {
  const { files } = storage;
  const passCount = request.formats.length + 1;
  // Two checkpoints would each count the other's pause as work, and both yield after every page.
  const passCheckpoint = createCheckpoint(signal);
  const source = await openExportSource(storage, request.scope, {
    includePhotos: request.includePhotos,
    passCheckpoint,
    onFindsRead: (completedCount, findCount) =>
      onProgress?.({ stage: 'records', completedCount, totalCount: findCount * passCount }),
  });
  const { photos } = source;

  async function addEntries(zip: ZipWriter): Promise<void> {
    await addRecordFiles(zip, source, request);
    for (const [index, { photo, path }] of photos.entries()) {
      onProgress?.({ stage: 'photos', completedCount: index, totalCount: photos.length });
      if (path !== null) await zip.addFileEntry(path, files.getStorageUri(photo.fileUri));
    }
  }

  await writeZipFile(files, uri, addEntries, passCheckpoint);
  return { missingPhotoCount: photos.filter(({ path }) => path === null).length };
}
