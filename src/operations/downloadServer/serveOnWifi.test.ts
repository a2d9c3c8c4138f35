import { MS_PER_MINUTE } from '~/lib/time/localTime';
import { sendFakeRequest } from '../../../dev/fakes/tcp';
import { createTestServices } from '../../../dev/testing/testServices';
import type { DownloadClient, DownloadServer } from './downloadServer';
import { serveOnWifi } from './serveOnWifi';

const ADDRESS = '192.0.2.23';
const CHUNK_COUNT = 15;

/** Serves zeros from memory through the in-memory network, so that only fake timers take time. */
async function startServing() {
  jest.useFakeTimers();
  const services = createTestServices();
  const byteCount = CHUNK_COUNT * 64 * 1024;
  services.files.openReader = async () => ({
    byteCount,
    readBytes: async (_offset, length) => new Uint8Array(length),
    close: async () => undefined,
  });
  const controller = new AbortController();
  const statuses: DownloadClient['status'][] = [];
  const stopReasons: string[] = [];
  const server = await new Promise<DownloadServer>((onStart) => {
    void serveOnWifi(services, {
      file: { uri: 'export.zip', fileName: 'export.zip', byteCount },
      language: 'en',
      signal: controller.signal,
      onStart,
      onClientChange: ({ status }) => statuses.push(status),
    }).then((reason) => stopReasons.push(reason));
  });
  return { server, controller, statuses, stopReasons, simulation: services.simulation };
}

async function requestStatusLine(address = ADDRESS, writeDelayMs = 0) {
  const [head = []] = await sendFakeRequest(address, 'GET / HTTP/1.1\r\n\r\n', writeDelayMs);
  return Buffer.from(head).toString().split('\r\n')[0];
}

async function answerRequest(server: DownloadServer, isAllowed: boolean) {
  await jest.advanceTimersByTimeAsync(1_000);
  server.answerRequest(ADDRESS, isAllowed);
  await jest.advanceTimersByTimeAsync(1_000);
}

it('serves on port 8080 of the Wi-Fi address', async () => {
  expect((await startServing()).server.url).toBe('http://192.0.2.10:8080');
});

it('answers 403 after 60 s without an answer, and asks again on the next request', async () => {
  const { server } = await startServing();

  const firstStatusLine = requestStatusLine();
  await jest.advanceTimersByTimeAsync(60_100);
  const secondStatusLine = requestStatusLine();
  await answerRequest(server, true);

  expect(await firstStatusLine).toBe('HTTP/1.1 403 Forbidden');
  expect(await secondStatusLine).toBe('HTTP/1.1 200 OK');
});

it('grants access to the allowed address only', async () => {
  const { server } = await startServing();
  const statusLines = Promise.all([requestStatusLine(), requestStatusLine('192.0.2.99')]);

  await answerRequest(server, true);
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect(await statusLines).toEqual(['HTTP/1.1 200 OK', 'HTTP/1.1 403 Forbidden']);
});

it('does not ask again about a denied address', async () => {
  const { server, statuses } = await startServing();
  void requestStatusLine();
  await answerRequest(server, false);

  const statusLine = requestStatusLine();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await statusLine).toBe('HTTP/1.1 403 Forbidden');
  expect(statuses).toEqual(['pending', 'denied']);
});

it('stops after 10 minutes, although a computer without access keeps asking', async () => {
  const { stopReasons } = await startServing();

  await jest.advanceTimersByTimeAsync(10 * MS_PER_MINUTE - 1_000);
  void requestStatusLine();
  expect(stopReasons).toEqual([]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(stopReasons).toEqual(['idle']);
});

it('counts idle time from the end of a 16-minute download', async () => {
  const { server, statuses, stopReasons } = await startServing();
  void requestStatusLine(ADDRESS, MS_PER_MINUTE);
  await answerRequest(server, true);

  await jest.advanceTimersByTimeAsync(25 * MS_PER_MINUTE);
  expect([statuses.at(-1), stopReasons]).toEqual(['completed', []]);
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect(stopReasons).toEqual(['idle']);
});

it('closes a connection whose request stays incomplete', async () => {
  await startServing();

  const chunks = sendFakeRequest(ADDRESS, 'GET / HT', 0);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await chunks).toEqual([]);
});

it('writes nothing to a socket after the server was aborted', async () => {
  const { server, controller, stopReasons } = await startServing();
  const chunks = sendFakeRequest(ADDRESS, 'GET / HTTP/1.1\r\n\r\n', 600);
  await answerRequest(server, true);

  controller.abort();
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect((await chunks).length).toBe(2);
  expect(stopReasons).toEqual(['aborted']);
});

it('stops when Wi-Fi is lost', async () => {
  const { simulation, stopReasons } = await startServing();

  simulation.setState({ isWifiConnected: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(stopReasons).toEqual(['connectionLost']);
});
