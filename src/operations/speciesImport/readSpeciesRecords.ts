import { throwIfAborted } from '~/lib/async/cancellation';
import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { createRowParser, type Row } from '~/lib/speciesList/rowParser';
import { MAX_ROW_COUNT, SpeciesListError } from '~/lib/speciesList/speciesListError';
import { parseSpeciesRecord, type SpeciesRecord } from '~/lib/speciesList/speciesRecord';
import { createDecoder } from '~/lib/speciesList/textEncoding';
import type { FileService } from '~/services/files';
import { readFileChunks } from '../fileStreams';
import type { SpeciesList } from './openSpeciesList';

export interface RowCounts {
  recordCount: number;
  /** The rows below the header that are empty or have no scientific name. */
  skippedCount: number;
}

type RecordHandler = (records: SpeciesRecord[], readByteCount: number) => Promise<void> | void;

/** Streams the records of `list` to `onRecords`. Throws `SpeciesListError` at an invalid row. */
export async function readSpeciesRecords(
  files: FileService,
  { uri, format }: SpeciesList,
  onRecords: RecordHandler,
  signal: AbortSignal | undefined,
): Promise<RowCounts> {
  const decoder = createDecoder(format.encoding);
  const parser = createRowParser(format.delimiter);
  const counts: RowCounts = { recordCount: 0, skippedCount: 0 };
  let readByteCount = 0;

  async function handleRows(rows: readonly Row[]): Promise<void> {
    const records: SpeciesRecord[] = [];
    for (const { rowNumber, cells, errorCode } of rows) {
      if (errorCode) throw new SpeciesListError(errorCode, rowNumber);
      if (rowNumber <= format.headerRowNumber) continue;
      const record = parseSpeciesRecord(cells, format.mapping);
      if (record) records.push(record);
      else counts.skippedCount += 1;
    }
    counts.recordCount += records.length;
    if (counts.recordCount > MAX_ROW_COUNT) throw new SpeciesListError('tooManyRows');
    await onRecords(records, readByteCount);
    await yieldToEventLoop();
    throwIfAborted(signal);
  }

  await readFileChunks(files, uri, (chunk) => {
    readByteCount += chunk.length;
    return handleRows(parser.parseChunk(decoder.write(chunk)));
  });
  await handleRows([...parser.parseChunk(decoder.end() ?? ''), ...parser.parseRemainder()]);
  return counts;
}
