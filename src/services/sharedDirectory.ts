// TODO: not implemented yet.
export type SharedDirectoryService = object;
