import type { RecordStorage } from '../recordStorage';

// TODO: not implemented yet.
export async function deleteExpiredExports(_storage: RecordStorage): Promise<void> {}
