import { once } from 'node:events';
import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { readResponse, startTestServer } from '../../../dev/testing/testServer';

/** Exceeds the system's socket buffers, so a download stalls while the client does not read. */
const LARGE_BYTE_COUNT = 20_000_000;

describe('responses', () => {
  it('sends the file once the computer is allowed', async () => {
    const server = await startTestServer('none');
    const socket = server.sendRequest();
    const response = readResponse(socket);
    await server.waitForStatus('pending');
    expect(socket.bytesRead).toBe(0);

    server.answerRequest('127.0.0.1', true);

    const { head, body } = await response;
    expect(head).toContain('HTTP/1.1 200 OK\r\nContent-Length: 300000\r\n');
    expect(head).toContain('Content-Disposition: attachment; filename="export.zip"');
    expect(body.equals(server.content)).toBe(true);
    expect(server.clientChanges.at(-1)).toEqual({
      address: '127.0.0.1',
      status: 'completed',
      sentByteCount: 300_000,
    });
  });

  it('sends a denied computer a page in the app language and no byte of the file', async () => {
    const server = await startTestServer('deny', { language: 'de' });

    const { head, body } = await readResponse(server.sendRequest());

    expect(head).toContain(`HTTP/1.1 403 Forbidden\r\nContent-Length: ${body.length}\r\n`);
    expect(body.toString()).toMatch(
      /^<!doctype html>.*<h1>Download nicht erlaubt<\/h1>.*<\/p>\n$/s,
    );
    expect(head + body.toString()).not.toContain('export.zip');
  });

  it('reassembles headers that arrive byte by byte', async () => {
    const server = await startTestServer('allow');
    const socket = server.sendRequest('');

    for (const character of 'GET / HTTP/1.1\r\nHost: a\r\n\r\n') {
      socket.write(character);
      await yieldToEventLoop();
    }

    expect((await readResponse(socket)).body.equals(server.content)).toBe(true);
  });

  it.each([
    ['allow', '200 OK\r\nContent-Length: 300000'],
    ['deny', '403 Forbidden'],
  ] as const)('answers HEAD without a body after %s', async (answer, expectedHead) => {
    const server = await startTestServer(answer);

    const { head, body } = await readResponse(server.sendRequest('HEAD / HTTP/1.1\r\n\r\n'));

    expect(head).toContain(expectedHead);
    expect(body).toHaveLength(0);
  });

  it('answers a favicon request without asking the user', async () => {
    const server = await startTestServer('none');

    const { head } = await readResponse(server.sendRequest('GET /favicon.ico HTTP/1.1\r\n\r\n'));

    expect(head).toContain('404 Not Found');
    expect(server.clientChanges).toEqual([]);
  });
});

describe('connections', () => {
  it('serves two parallel downloads after one question', async () => {
    const server = await startTestServer('allow', { byteCount: 2_000_000 });

    const responses = await Promise.all(
      [server.sendRequest(), server.sendRequest()].map(readResponse),
    );

    expect(responses.map(({ body }) => body.equals(server.content))).toEqual([true, true]);
    expect(server.clientChanges.filter(({ status }) => status === 'pending')).toHaveLength(1);
  });

  it('reports a cancelled download and serves the next', async () => {
    const server = await startTestServer('allow', { byteCount: LARGE_BYTE_COUNT });
    const socket = server.sendRequest();
    await server.waitForStatus('downloading');

    socket.destroy();
    await server.waitForStatus('interrupted');

    expect((await readResponse(server.sendRequest())).body.equals(server.content)).toBe(true);
  });

  it('closes a ninth connection', async () => {
    const server = await startTestServer('allow');
    await Promise.all(Array.from({ length: 8 }, () => once(server.sendRequest(''), 'connect')));

    expect((await readResponse(server.sendRequest())).head).toBe('');
  });

  it('listens on a later port if the first is in use', async () => {
    const { port } = await startTestServer('deny');

    const server = await startTestServer('allow', { port });

    expect(server.port).toBeGreaterThan(port);
    expect((await readResponse(server.sendRequest())).head).toContain('200 OK');
  });

  it('interrupts a download and refuses connections after stopping twice', async () => {
    const server = await startTestServer('allow', { byteCount: LARGE_BYTE_COUNT });
    const socket = server.sendRequest();
    await server.waitForStatus('downloading');

    server.stop();
    server.stop();

    expect((await readResponse(socket)).body.length).toBeLessThan(LARGE_BYTE_COUNT);
    await expect(once(server.sendRequest(), 'connect')).rejects.toMatchObject({
      code: 'ECONNREFUSED',
    });
  });
});
