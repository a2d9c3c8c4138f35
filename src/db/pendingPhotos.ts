import type { PendingPhoto } from '~/lib/photos/pendingPhoto';
import type { SqlReader, Transaction } from './connection';
import { type Table, upsertEntities } from './table';

const PENDING_PHOTOS: Table<PendingPhoto> = {
  name: 'pendingPhotos',
  columns: {
    id: 'plain',
    excursionId: 'plain',
    findId: 'plain',
    fileUri: 'plain',
    takenAt: 'plain',
    utcOffsetMinutes: 'plain',
    lat: 'plain',
    lon: 'plain',
  },
};

export function listPendingPhotos(reader: SqlReader): Promise<PendingPhoto[]> {
  return reader.getRows('SELECT * FROM pendingPhotos ORDER BY takenAt');
}

export function upsertPendingPhoto(transaction: Transaction, photo: PendingPhoto): Promise<void> {
  return upsertEntities(transaction, PENDING_PHOTOS, [photo]);
}

/** Returns false if no pending photo has `id`. */
export async function deletePendingPhoto(transaction: Transaction, id: string): Promise<boolean> {
  return (await transaction.runStatement('DELETE FROM pendingPhotos WHERE id = ?', [id])) > 0;
}
