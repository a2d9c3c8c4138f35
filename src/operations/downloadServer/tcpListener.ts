import type { TcpService, TcpSocket } from '~/services/tcp';

const PORT_ATTEMPT_COUNT = 10;

export interface TcpListener {
  port: number;
  /** Stops accepting connections, and leaves the accepted ones open. Idempotent. */
  close(): void;
}

interface ListenerOptions {
  host: string;
  port: number;
  onConnection(socket: TcpSocket): void;
  /** Reports a failure after the listener was opened. */
  onError(): void;
}

async function listenOnPort(tcp: TcpService, options: ListenerOptions): Promise<TcpListener> {
  const { host, port, onConnection, onError } = options;
  const server = await tcp.createServer(onConnection);
  await new Promise<void>((resolve, reject) => {
    server.on('error', reject);
    server.listen({ host, port }, resolve);
  });
  // A second `close` throws on an Android worker thread, and an error implies the first.
  let isClosed = false;
  server.on('error', () => {
    if (isClosed) return;
    isClosed = true;
    onError();
  });
  return {
    port,
    close() {
      if (!isClosed) server.close();
      isClosed = true;
    },
  };
}

/** Listens on `options.port` or, if that fails, on one of the next ports. */
export async function openListener(
  tcp: TcpService,
  options: ListenerOptions,
): Promise<TcpListener> {
  const lastPort = options.port + PORT_ATTEMPT_COUNT - 1;
  for (let port = options.port; ; port += 1) {
    try {
      return await listenOnPort(tcp, { ...options, port });
    } catch (error) {
      // The phone's errors have no code, so a port in use cannot be told from other causes.
      if (port === lastPort) throw error;
    }
  }
}
