// TODO: not implemented yet.
export type TcpService = object;
