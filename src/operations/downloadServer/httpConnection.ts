import { strFromU8 } from 'fflate';
import { type ParsedRequest, parseRequest } from '~/lib/http/request';
import type { TcpSocket } from '~/services/tcp';

// Android reports nothing when an idle connection is reset, and a write callback may never fire.
const REQUEST_TIMEOUT_MS = 15_000;
const WRITE_TIMEOUT_MS = 120_000;

/** One call may be pending at a time. It rejects if the connection closes or times out. */
export interface HttpConnection {
  remoteAddress: string;
  readRequest(): Promise<ParsedRequest>;
  /** Resolves once the system has accepted `bytes`. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Closes at once. The system still delivers the bytes of every resolved write. */
  close(): void;
}

export function createHttpConnection(socket: TcpSocket, onClose: () => void): HttpConnection {
  const remoteAddress = socket.remoteAddress ?? '';
  let isClosed = false;
  let rejectPendingCall: ((error: Error) => void) | undefined;

  function close(): void {
    rejectPendingCall?.(new Error(`connection from ${remoteAddress} is closed`));
    if (isClosed) return;
    isClosed = true;
    socket.destroy();
    onClose();
  }

  function waitForSocket<Result>(
    timeoutMs: number,
    startCall: (resolve: (result: Result) => void) => void,
  ): Promise<Result> {
    const timer = setTimeout(close, timeoutMs);
    return new Promise<Result>((resolve, reject) => {
      rejectPendingCall = reject;
      // On Android, a write to a closed socket throws natively and terminates the app.
      if (isClosed) close();
      else startCall(resolve);
    }).finally(() => clearTimeout(timer));
  }

  function readRequest(): Promise<ParsedRequest> {
    let receivedText = '';
    let request: ParsedRequest | null = null;
    return waitForSocket(REQUEST_TIMEOUT_MS, (resolve) =>
      socket.on('data', (data) => {
        if (request) return;
        receivedText += typeof data === 'string' ? data : strFromU8(data, true);
        request = parseRequest(receivedText);
        if (request) resolve(request);
      }),
    );
  }

  function writeBytes(bytes: Uint8Array): Promise<void> {
    return waitForSocket<void>(WRITE_TIMEOUT_MS, (resolve) =>
      socket.write(bytes, undefined, (error) => (error ? close() : resolve())),
    );
  }

  socket.on('end', close);
  socket.on('error', close);
  socket.on('close', close);
  return { remoteAddress, readRequest, writeBytes, close };
}
