import { type OperationOptions, throwIfAborted } from '~/lib/async/cancellation';
import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { createRecordParser, type RowCounts } from '~/lib/speciesList/recordParser';
import { createRowParser, type Row } from '~/lib/speciesList/rowParser';
import type { SpeciesRecord } from '~/lib/speciesList/speciesRecord';
import { createDecoder } from '~/lib/speciesList/textEncoding';
import type { FileService } from '~/services/files';
import { readFileChunks } from '../fileStreams';
import type { SpeciesList } from './openSpeciesList';

/** The rows between two turns of the event loop; few enough for the user to keep recording. */
const BATCH_ROW_COUNT = 500;

interface ReadOptions extends OperationOptions<{ byteCount: number; recordCount: number }> {
  onRecords?: (records: SpeciesRecord[]) => Promise<void>;
}

/** Streams the records of a list to `onRecords`. Throws `SpeciesListError` at an invalid row. */
export async function readSpeciesRecords(
  files: FileService,
  { uri, format }: SpeciesList,
  { onRecords, onProgress, signal }: ReadOptions,
): Promise<RowCounts> {
  const decoder = createDecoder(format.encoding);
  const rowParser = createRowParser(format.delimiter);
  const recordParser = createRecordParser(format);
  let byteCount = 0;

  async function handleRows(rows: readonly Row[]): Promise<void> {
    for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
      const records = recordParser.parseRows(rows.slice(start, start + BATCH_ROW_COUNT));
      await onRecords?.(records);
      await yieldToEventLoop();
    }
    throwIfAborted(signal);
    onProgress?.({ byteCount, recordCount: recordParser.getCounts().recordCount });
  }

  await readFileChunks(files, uri, (chunk) => {
    byteCount += chunk.length;
    return handleRows(rowParser.parseChunk(decoder.write(chunk)));
  });
  await handleRows([...rowParser.parseChunk(decoder.end() ?? ''), ...rowParser.parseRemainder()]);
  return recordParser.getCounts();
}
