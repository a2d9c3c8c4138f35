import { strToU8 } from 'fflate';
import type { Language } from '~/i18n/languages';
import de from '~/i18n/locales/de.json';
import en from '~/i18n/locales/en.json';
import { escapeXml } from '../formats/xml';
import type { ErrorStatus } from './request';

export const ZIP_MIME_TYPE = 'application/zip';

const REASON_PHRASES: Record<200 | ErrorStatus, string> = {
  200: 'OK',
  400: 'Bad Request',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  431: 'Request Header Fields Too Large',
};

const COMMON_HEADERS = [
  'Allow: GET, HEAD',
  'Cache-Control: no-store',
  'Connection: close',
  'X-Content-Type-Options: nosniff',
];

const DENIED_PAGES = { en: en.transfer.deniedPage, de: de.transfer.deniedPage };

/** Serializes the status line and the headers of a response with `byteCount` bytes of content. */
export function serializeHead(
  status: 200 | ErrorStatus,
  byteCount: number,
  headers: readonly string[] = [],
): Uint8Array {
  const statusLine = `HTTP/1.1 ${status} ${REASON_PHRASES[status]}`;
  const lines = [statusLine, `Content-Length: ${byteCount}`, ...headers, ...COMMON_HEADERS];
  return strToU8(`${lines.join('\r\n')}\r\n\r\n`);
}

export function serializeDownloadHead(fileName: string, byteCount: number): Uint8Array {
  return serializeHead(200, byteCount, [
    `Content-Type: ${ZIP_MIME_TYPE}`,
    `Content-Disposition: attachment; filename="${encodeURIComponent(fileName)}"`,
  ]);
}

export function serializeDeniedResponse(language: Language): {
  head: Uint8Array;
  body: Uint8Array;
} {
  const { title, message } = DENIED_PAGES[language];
  const body = strToU8(`<!doctype html>
<html lang="${language}">
<meta name="color-scheme" content="light dark">
<meta name="viewport" content="width=device-width">
<title>${escapeXml(title)}</title>
<body style="font: 18px/1.5 system-ui, sans-serif; max-width: 32em; margin: 15vh auto; padding: 1em">
<h1>${escapeXml(title)}</h1>
<p>${escapeXml(message)}</p>
`);
  return {
    head: serializeHead(403, body.length, ['Content-Type: text/html; charset=utf-8']),
    body,
  };
}
