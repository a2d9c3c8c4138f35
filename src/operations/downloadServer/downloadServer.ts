import type { Language } from '~/i18n/languages';
import { MS_PER_MINUTE } from '~/lib/time/localTime';
import type { Services } from '~/services/services';
import type { TcpSocket } from '~/services/tcp';
import { type AccessControl, type AccessStatus, createAccessControl } from './accessControl';
import { createHttpConnection, type HttpConnection } from './httpConnection';
import { type DownloadStatus, handleRequest, type ServedFile } from './requestHandler';
import { openListener } from './tcpListener';

const MAX_CONNECTION_COUNT = 8;
const IDLE_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/** A computer that has requested the file. */
export interface DownloadClient {
  address: string;
  status: AccessStatus | DownloadStatus;
  sentByteCount: number;
}

export interface DownloadServerOptions {
  host: string;
  /** The first port to try. */
  port: number;
  file: ServedFile;
  /** Of the page that a computer without access gets. */
  language: Language;
  onClientChange(client: DownloadClient): void;
  /** Reports that the server has stopped by itself. */
  onStop(reason: 'idle' | 'connectionLost'): void;
}

export interface DownloadServer extends Pick<AccessControl, 'answerRequest'> {
  url: string;
  /** Also interrupts running downloads. Idempotent. */
  stop(): void;
}

/** Serves `options.file` over HTTP to each computer that the user allows. */
export async function startDownloadServer(
  { tcp, files }: Pick<Services, 'tcp' | 'files'>,
  { host, port, file, language, onClientChange, onStop }: DownloadServerOptions,
): Promise<DownloadServer> {
  const connections = new Set<HttpConnection>();
  const downloads = new Set<HttpConnection>();
  const { requestAccess, answerRequest, expirePendingRequests } = createAccessControl(
    (address, status) => onClientChange({ address, status, sentByteCount: 0 }),
  );
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function stop(): void {
    isStopped = true;
    clearTimeout(idleTimer);
    listener.close();
    connections.forEach((connection) => connection.close());
    expirePendingRequests();
  }

  function stopWithReason(reason: 'idle' | 'connectionLost'): void {
    stop();
    onStop(reason);
  }

  // Only downloads count as activity, so a computer without access cannot keep the server running.
  function resetIdleTimer(): void {
    clearTimeout(idleTimer);
    if (isStopped || downloads.size > 0) return;
    idleTimer = setTimeout(() => stopWithReason('idle'), IDLE_TIMEOUT_MS);
  }

  function trackDownload(
    connection: HttpConnection,
    status: DownloadStatus,
    sentByteCount: number,
  ): void {
    if (status === 'downloading') downloads.add(connection);
    else downloads.delete(connection);
    resetIdleTimer();
    // Of one computer's parallel downloads, the oldest supplies the progress.
    const address = connection.remoteAddress;
    const oldest = [...downloads].find(({ remoteAddress }) => remoteAddress === address);
    if (status !== 'downloading' || connection === oldest)
      onClientChange({ address, status, sentByteCount });
  }

  function acceptConnection(socket: TcpSocket): void {
    const connection = createHttpConnection(socket, () => connections.delete(connection));
    if (isStopped || connections.size >= MAX_CONNECTION_COUNT) return connection.close();
    connections.add(connection);
    // A failed request affects only its own connection; `trackDownload` reports an interruption.
    handleRequest(connection, {
      files,
      file,
      language,
      requestAccess,
      onDownloadChange: (status, sentByteCount) => trackDownload(connection, status, sentByteCount),
    }).then(connection.close, connection.close);
  }

  const listener = await openListener(tcp, {
    host,
    port,
    onConnection: acceptConnection,
    onError: () => stopWithReason('connectionLost'),
  });
  resetIdleTimer();
  return { url: `http://${host}:${listener.port}`, answerRequest, stop };
}
