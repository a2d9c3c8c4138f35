import type { TcpService, TcpSocket } from '~/services/tcp';

/** The connection handler of the fake server that is listening. */
let acceptConnection: ((socket: TcpSocket) => void) | null = null;

/** An in-memory network with one port. `sendFakeRequest` connects to it. */
export function createFakeTcp(): TcpService {
  return {
    createServer: async (onConnection) => ({
      on: () => undefined,
      listen(_address, onListening) {
        acceptConnection = onConnection;
        onListening();
      },
      close() {
        if (acceptConnection === onConnection) acceptConnection = null;
      },
    }),
  };
}

/**
 * Sends `request` from `remoteAddress`, and resolves with the chunks that the server wrote before
 * it closed the connection. Each write takes `writeDelayMs`.
 */
export function sendFakeRequest(
  remoteAddress: string,
  request: string,
  writeDelayMs: number,
): Promise<Uint8Array<ArrayBuffer>[]> {
  return new Promise((resolve) => {
    if (!acceptConnection) throw new Error('ECONNREFUSED: no server is listening');
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    acceptConnection({
      remoteAddress,
      on(event: string, listener: (data: string) => void) {
        if (event === 'data') setTimeout(() => listener(request), 0);
      },
      write(bytes, _encoding, onWritten) {
        chunks.push(bytes.slice());
        setTimeout(() => onWritten(), writeDelayMs);
      },
      destroy: () => resolve(chunks),
    });
  });
}
