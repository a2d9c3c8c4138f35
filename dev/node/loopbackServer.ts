import { statSync } from 'node:fs';
import path from 'node:path';
import {
  type DownloadServer,
  type DownloadServerOptions,
  startDownloadServer,
} from '~/operations/downloadServer/downloadServer';
import { createNodeFiles } from './files';
import { findFreePort, LOOPBACK_ADDRESS, nodeTcp } from './tcp';

/** What the simulated user does when a computer asks for access. */
export type Answer = 'allow' | 'deny' | 'none';

/** Serves the file at `filePath` with the app's server on a free loopback port. */
export async function startLoopbackServer(
  filePath: string,
  answer: Answer,
  overrides: Partial<DownloadServerOptions> = {},
): Promise<DownloadServer> {
  const services = { tcp: nodeTcp, files: createNodeFiles(path.dirname(filePath)) };
  const server = await startDownloadServer(services, {
    host: LOOPBACK_ADDRESS,
    port: await findFreePort(),
    file: { uri: filePath, fileName: path.basename(filePath), byteCount: statSync(filePath).size },
    language: 'en',
    onStop: () => undefined,
    ...overrides,
    onClientChange(client) {
      overrides.onClientChange?.(client);
      if (client.status === 'pending' && answer !== 'none')
        server.answerRequest(client.address, answer === 'allow');
    },
  });
  return server;
}
