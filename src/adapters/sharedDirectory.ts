import type { SharedDirectoryService } from '~/services/sharedDirectory';

// TODO: not implemented yet.
export const sharedDirectory: SharedDirectoryService = {};
