import type { Find, Measurement, Photo } from '~/lib/entities';
import type { FindRow, PhotoRow } from '~/lib/formats/exportRows';
import type { SqlValue } from '~/services/sqlite';
import type { SqlReader } from './connection';
import { selectEntities, type Table } from './table';
import { FINDS, MEASUREMENTS, PHOTOS } from './tables';

/** Small enough to be decoded and serialized within a frame. */
export const PAGE_SIZE = 50;

export type PageHandler<Row> = (page: Row[]) => Promise<void>;

interface PageQuery<Entity> {
  table: Table<Entity>;
  /** Takes the parent's ID, then the time and the ID of the previous page's last row. */
  sql: string;
  getTime(entity: Entity): number;
}

const FIND_QUERY: PageQuery<Find> = {
  table: FINDS,
  sql: `SELECT *, (SELECT name FROM templates WHERE id = finds.templateId) AS templateName
        FROM finds WHERE excursionId = ? AND (observedAt, id) > (?, ?) ORDER BY observedAt, id`,
  getTime: (find) => find.observedAt,
};

const PHOTO_QUERY: PageQuery<Photo> = {
  table: PHOTOS,
  sql: `SELECT *, (SELECT scientificName FROM finds WHERE id = photos.findId) AS scientificName
        FROM photos WHERE excursionId = ? AND (takenAt, id) > (?, ?) ORDER BY takenAt, id`,
  getTime: (photo) => photo.takenAt,
};

const MEASUREMENT_QUERY: PageQuery<Measurement> = {
  table: MEASUREMENTS,
  sql: 'SELECT * FROM measurements WHERE seriesId = ? AND (at, id) > (?, ?) ORDER BY at, id',
  getTime: (measurement) => measurement.at,
};

/** Pages by key, since OFFSET would take quadratic time. */
async function readPages<Entity extends { id: string }, Row>(
  reader: SqlReader,
  { table, sql, getTime }: PageQuery<Entity>,
  parentId: string,
  onPage: PageHandler<Row>,
): Promise<void> {
  const pageSql = `${sql} LIMIT ${PAGE_SIZE}`;
  let cursor: SqlValue[] | undefined = [Number.MIN_SAFE_INTEGER, ''];
  while (cursor) {
    const page: (Entity & Row)[] = await selectEntities<Entity, Row>(reader, table, pageSql, [
      parentId,
      ...cursor,
    ]);
    await onPage(page);
    const lastRow = page[PAGE_SIZE - 1];
    cursor = lastRow ? [getTime(lastRow), lastRow.id] : undefined;
  }
}

/** Passes an excursion's finds to `onPage`, oldest first. */
export function readFindPages(
  reader: SqlReader,
  excursionId: string,
  onPage: PageHandler<FindRow['find']>,
): Promise<void> {
  return readPages(reader, FIND_QUERY, excursionId, onPage);
}

/** Passes an excursion's photos to `onPage`, oldest first. */
export function readPhotoPages(
  reader: SqlReader,
  excursionId: string,
  onPage: PageHandler<PhotoRow['photo']>,
): Promise<void> {
  return readPages(reader, PHOTO_QUERY, excursionId, onPage);
}

/** Passes a series' measurements to `onPage`, oldest first. */
export function readMeasurementPages(
  reader: SqlReader,
  seriesId: string,
  onPage: PageHandler<Measurement>,
): Promise<void> {
  return readPages(reader, MEASUREMENT_QUERY, seriesId, onPage);
}
