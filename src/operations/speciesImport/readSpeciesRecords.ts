import { type OperationOptions, throwIfAborted } from '~/lib/async/cancellation';
import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { createRowParser, type Row } from '~/lib/speciesList/rowParser';
import { MAX_ROW_COUNT, SpeciesListError } from '~/lib/speciesList/speciesListError';
import { parseSpeciesRecord, type SpeciesRecord } from '~/lib/speciesList/speciesRecord';
import { createDecoder } from '~/lib/speciesList/textEncoding';
import type { FileService } from '~/services/files';
import { readFileChunks } from '../fileStreams';
import type { SpeciesList } from './openSpeciesList';

/** The rows between two turns of the event loop; few enough for the user to keep recording. */
const BATCH_ROW_COUNT = 500;

export interface ReadCounts {
  byteCount: number;
  recordCount: number;
  /** The rows below the header that are empty or have no scientific name. */
  skippedCount: number;
}

interface ReadOptions extends OperationOptions<ReadCounts> {
  onRecords?: (records: SpeciesRecord[]) => Promise<void>;
}

/** Streams the records of a list to `onRecords`. Throws `SpeciesListError` at an invalid row. */
export async function readSpeciesRecords(
  files: FileService,
  { uri, format }: SpeciesList,
  { onRecords, onProgress, signal }: ReadOptions,
): Promise<ReadCounts> {
  const decoder = createDecoder(format.encoding);
  const parser = createRowParser(format.delimiter);
  const counts: ReadCounts = { byteCount: 0, recordCount: 0, skippedCount: 0 };

  function parseRecords(rows: readonly Row[]): SpeciesRecord[] {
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
    return records;
  }

  async function handleRows(rows: readonly Row[]): Promise<void> {
    for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
      const records = parseRecords(rows.slice(start, start + BATCH_ROW_COUNT));
      await onRecords?.(records);
      await yieldToEventLoop();
      throwIfAborted(signal);
    }
    onProgress?.({ ...counts });
  }

  await readFileChunks(files, uri, (chunk) => {
    counts.byteCount += chunk.length;
    return handleRows(parser.parseChunk(decoder.write(chunk)));
  });
  await handleRows([...parser.parseChunk(decoder.end() ?? ''), ...parser.parseRemainder()]);
  throwIfAborted(signal);
  return counts;
}
