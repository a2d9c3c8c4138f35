import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { type ListFormat, type ListSample, suggestFormat } from '~/lib/speciesList/listFormat';
import { MAX_FILE_SIZE_MB, SpeciesListError } from '~/lib/speciesList/speciesListError';
import {
  detectEncoding,
  findNonAsciiIndex,
  type TextEncoding,
} from '~/lib/speciesList/textEncoding';
import type { FileReader, FileService } from '~/services/files';

/** Holds a header and one data row of the maximum size. */
const SAMPLE_BYTE_COUNT = 128 * 1024;
/** chardet needs about 8 ms per KB on Hermes. */
const ENCODING_SAMPLE_BYTE_COUNT = 8 * 1024;
/** Zip (.xlsx, .ods, .numbers) and Compound File Binary (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export interface SpeciesList {
  uri: string;
  byteCount: number;
  sample: ListSample;
  format: ListFormat;
}

function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** ASCII text tells chardet nothing, so its sample starts at the first other byte. */
async function suggestEncoding(reader: FileReader): Promise<TextEncoding> {
  for (let offset = 0; offset < reader.byteCount; offset += SAMPLE_BYTE_COUNT) {
    const index = findNonAsciiIndex(await reader.readBytes(offset, SAMPLE_BYTE_COUNT));
    if (index !== -1) {
      return detectEncoding(await reader.readBytes(offset + index, ENCODING_SAMPLE_BYTE_COUNT));
    }
    await yieldToEventLoop();
  }
  return 'UTF-8';
}

/** Reads the start of the file at `uri` and suggests its format. Throws `SpeciesListError`. */
export async function openSpeciesList(files: FileService, uri: string): Promise<SpeciesList> {
  const reader = await files.openReader(uri);
  try {
    const { byteCount } = reader;
    if (byteCount === 0) throw new SpeciesListError('noNames');
    if (byteCount > MAX_FILE_SIZE_MB * 1e6) throw new SpeciesListError('fileTooLarge');
    const bytes = await reader.readBytes(0, SAMPLE_BYTE_COUNT);
    if (isWorkbook(bytes)) throw new SpeciesListError('workbook');
    const sample = { bytes, isWholeFile: bytes.length === byteCount };
    return { uri, byteCount, sample, format: suggestFormat(sample, await suggestEncoding(reader)) };
  } finally {
    await reader.close();
  }
}
