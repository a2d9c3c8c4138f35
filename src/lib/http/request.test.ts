import fc from 'fast-check';
import { parseRequest } from './request';

it.each([
  ['GET / HTTP/1.1\r\nHost: a\r\n\r\n', { method: 'GET' }],
  ['HEAD /?a=1 HTTP/1.0\n\n', { method: 'HEAD' }],
  ['GET /favicon.ico HTTP/1.1\r\n\r\n', { errorStatus: 404 }],
  ['POST / HTTP/1.1\r\n\r\n', { errorStatus: 405 }],
  ['hello\r\n\r\n', { errorStatus: 400 }],
])('parses %p as %j', (text, expectedRequest) => {
  expect(parseRequest(text)).toEqual(expectedRequest);
});

it.each([
  [8192, { method: 'GET' }],
  [8193, { errorStatus: 431 }],
])('parses a head of %d bytes as %j', (byteCount, expectedRequest) => {
  const text = `${'GET / HTTP/1.1\r\nCookie: '.padEnd(byteCount - 4, 'a')}\r\n\r\n`;

  expect(parseRequest(text)).toEqual(expectedRequest);
});

it('waits for more bytes after any proper prefix of a request', () => {
  fc.assert(
    fc.property(fc.string(), fc.nat(), (headerValue, index) => {
      const text = `GET / HTTP/1.1\r\nCookie: ${headerValue}\r\n\r\n`;
      expect(parseRequest(text.slice(0, index % text.length))).toBeNull();
    }),
    { seed: 1 },
  );
});
