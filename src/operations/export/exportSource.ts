import { type PageHandler, readFindPages, readMeasurementPages } from '~/db/exportPages';
import { type ExportScope, listExcursionRows, listSeriesRows } from '~/db/exportScope';
import type { Checkpoint } from '~/lib/async/checkpoint';
import { type AttributeColumn, getColumnValues } from '~/lib/formats/attributeColumns';
import type { ExcursionRow, FindRow, MeasurementRow, PhotoRow } from '~/lib/formats/exportRows';
import type { RecordStorage } from '../recordStorage';
import { readAttributeLayout } from './attributeLayout';
import { groupPathsByFindId, listPhotoRows } from './exportPhotos';

export type RowReader<Row> = (onPage: PageHandler<Row>) => Promise<void>;

/** The rows of an export. Finds and measurements are read in pages, anew on each call. */
export interface ExportSource {
  excursions: ExcursionRow[];
  attributeColumns: AttributeColumn[];
  photos: PhotoRow[];
  readFindRows: RowReader<FindRow>;
  readMeasurementRows: RowReader<MeasurementRow>;
}

interface SourceOptions {
  includePhotos: boolean;
  passCheckpoint: Checkpoint;
  /** `readCount` accumulates over all passes, the first of which `openExportSource` makes. */
  onFindsRead(readCount: number, findCount: number): void;
}

export async function openExportSource(
  storage: RecordStorage,
  scope: ExportScope,
  { includePhotos, passCheckpoint, onFindsRead }: SourceOptions,
): Promise<ExportSource> {
  const { database } = storage;
  const excursions = await listExcursionRows(database, scope);
  const findCount = excursions.reduce((sum, excursion) => sum + excursion.findCount, 0);
  let readCount = 0;

  async function readFinds(
    onPage: (finds: FindRow['find'][], excursion: ExcursionRow) => Promise<void>,
  ): Promise<void> {
    for (const excursion of excursions) {
      await readFindPages(database, excursion.id, async (finds) => {
        await onPage(finds, excursion);
        readCount += finds.length;
        onFindsRead(readCount, findCount);
        await passCheckpoint();
      });
    }
  }

  const photos = includePhotos ? await listPhotoRows(storage, excursions, passCheckpoint) : [];
  const pathsByFindId = groupPathsByFindId(photos);
  const { attributesById, columns } = await readAttributeLayout(database, readFinds);

  function toFindRow(find: FindRow['find'], excursion: ExcursionRow): FindRow {
    const attributeValues = getColumnValues(find.values, attributesById, columns);
    return { find, excursion, attributeValues, photoPaths: pathsByFindId.get(find.id) ?? [] };
  }

  return {
    excursions,
    attributeColumns: [...columns.values()],
    photos,
    readFindRows: (onPage) =>
      readFinds((finds, excursion) => onPage(finds.map((find) => toFindRow(find, excursion)))),
    async readMeasurementRows(onPage) {
      for (const series of await listSeriesRows(database, scope)) {
        await readMeasurementPages(database, series.id, (measurements) =>
          onPage(measurements.map((measurement) => ({ measurement, series }))),
        );
      }
    },
  };
}
