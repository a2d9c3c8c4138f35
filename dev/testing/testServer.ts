import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect, type Socket } from 'node:net';
import path from 'node:path';
import type {
  DownloadClient,
  DownloadServer,
  DownloadServerOptions,
} from '~/operations/downloadServer/downloadServer';
import { type Answer, startLoopbackServer } from '../node/loopbackServer';
import { LOOPBACK_ADDRESS } from '../node/tcp';
import { registerCleanup } from './cleanupAfterEach';
import { createTestDirectory } from './testStorage';

export interface TestServer extends DownloadServer {
  port: number;
  content: Buffer;
  clientChanges: DownloadClient[];
  waitForStatus(status: DownloadClient['status']): Promise<void>;
  /** Connects and sends `text`. The socket reads nothing until `readResponse` is called. */
  sendRequest(text?: string): Socket;
}

interface TestServerOptions extends Partial<DownloadServerOptions> {
  byteCount?: number;
}

/** Serves random bytes as `export.zip` on loopback until the current test ends. */
export async function startTestServer(
  answer: Answer,
  { byteCount = 300_000, ...overrides }: TestServerOptions = {},
): Promise<TestServer> {
  const content = randomBytes(byteCount);
  const filePath = path.join(createTestDirectory(), 'export.zip');
  writeFileSync(filePath, content);
  const statusEvents = new EventEmitter();
  const clientChanges: DownloadClient[] = [];
  const server = await startLoopbackServer(filePath, answer, {
    ...overrides,
    onClientChange(client) {
      clientChanges.push(client);
      statusEvents.emit(client.status);
    },
  });
  registerCleanup(server.stop);
  const port = Number(new URL(server.url).port);

  return {
    ...server,
    port,
    content,
    clientChanges,
    async waitForStatus(status) {
      if (clientChanges.at(-1)?.status !== status) await once(statusEvents, status);
    },
    sendRequest(text = 'GET / HTTP/1.1\r\n\r\n') {
      // A reset shows as a short response.
      const socket = connect(port, LOOPBACK_ADDRESS).on('error', () => undefined);
      registerCleanup(() => socket.destroy());
      socket.setNoDelay().write(text);
      return socket;
    },
  };
}

/** Reads until the server closes the connection. */
export async function readResponse(socket: Socket): Promise<{ head: string; body: Buffer }> {
  const chunks: Buffer[] = [];
  socket.on('data', (chunk) => chunks.push(chunk));
  if (!socket.closed) await new Promise((resolve) => socket.on('close', resolve));
  const bytes = Buffer.concat(chunks);
  const bodyIndex = bytes.indexOf('\r\n\r\n') + 4;
  return { head: bytes.subarray(0, bodyIndex).toString(), body: bytes.subarray(bodyIndex) };
}
