import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { TcpService } from '~/services/tcp';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export const nodeTcp: TcpService = {
  createServer: async (onConnection) => createServer(onConnection),
};

/** Returns a loopback port that the system reports as free. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
