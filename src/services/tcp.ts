/** The part of Node's `net.Socket` that react-native-tcp-socket implements too. */
export interface TcpSocket {
  remoteAddress?: string;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'end' | 'close' | 'error', listener: () => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, onWritten: (error?: Error | null) => void): unknown;
  destroy(): unknown;
}

/** The part of Node's `net.Server` that react-native-tcp-socket implements too. */
export interface TcpServer {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(address: { host: string; port: number }, onListening: () => void): unknown;
  close(): unknown;
}

export interface TcpService {
  createServer(onConnection: (socket: TcpSocket) => void): Promise<TcpServer>;
}
