// TODO: not implemented yet.
export {};
