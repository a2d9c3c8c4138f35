const MAX_HEAD_BYTE_COUNT = 8 * 1024;
const HEAD_END_PATTERN = /\r?\n\r?\n/;
const REQUEST_LINE_PATTERN = /^([A-Z]+) (\/[^\s?]*)(?:\?\S*)? HTTP\/1\.[01]\r?\n/;

export type ErrorStatus = 400 | 403 | 404 | 405 | 431;

export type ParsedRequest = { method: 'GET' | 'HEAD' } | { errorStatus: ErrorStatus };

/**
 * Parses a request for the root path. `receivedText` has one character per byte. Returns null while
 * the headers are incomplete.
 */
export function parseRequest(receivedText: string): ParsedRequest | null {
  if (!HEAD_END_PATTERN.test(receivedText.slice(0, MAX_HEAD_BYTE_COUNT)))
    return receivedText.length < MAX_HEAD_BYTE_COUNT ? null : { errorStatus: 431 };
  const [, method, path] = REQUEST_LINE_PATTERN.exec(receivedText) ?? [];
  if (method === undefined) return { errorStatus: 400 };
  if (path !== '/') return { errorStatus: 404 };
  return method === 'GET' || method === 'HEAD' ? { method } : { errorStatus: 405 };
}
