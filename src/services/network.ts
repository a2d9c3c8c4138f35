// TODO: not implemented yet.
export type NetworkService = object;
