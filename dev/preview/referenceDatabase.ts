import type { ReferenceDatabaseService } from '~/services/referenceDatabase';

// TODO: not implemented yet.
export const referenceDatabase: ReferenceDatabaseService = {
  openConnection: () => Promise.reject(new Error('reference.db is not built')),
};
