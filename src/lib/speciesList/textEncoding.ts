import { analyse } from 'chardet';
import { getDecoder } from 'iconv-lite';

export const TEXT_ENCODINGS = ['UTF-8', 'Windows-1252', 'UTF-16'] as const;

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

/** chardet's confidence in UTF-8 for a sample without any complete multi-byte sequence. */
const INCONCLUSIVE_CONFIDENCE = 10;

/** Strips a byte order mark, and returns U+FFFD for each undecodable sequence. */
interface StreamDecoder {
  write(bytes: Uint8Array): string;
  end(): string | undefined;
}

export function createDecoder(encoding: TextEncoding): StreamDecoder {
  return getDecoder(encoding);
}

/** Returns the index of the first byte that plain ASCII text does not contain, or -1. */
export function findNonAsciiIndex(bytes: Uint8Array): number {
  return bytes.findIndex((byte) => byte === 0 || byte > 0x7f);
}

/** Maps chardet's result to one of `TEXT_ENCODINGS`. `sample` must not be plain ASCII. */
export function detectEncoding(sample: Uint8Array): TextEncoding {
  const matches = analyse(sample).filter((match) => match.confidence > INCONCLUSIVE_CONFIDENCE);
  if (matches[0]?.name.startsWith('UTF-16')) return 'UTF-16';
  return matches.some((match) => match.name === 'UTF-8') ? 'UTF-8' : 'Windows-1252';
}
