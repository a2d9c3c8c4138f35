import path from 'node:path';
import type { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { parse as parseYaml } from 'yaml';
import { openPromise as openZipFile } from 'yauzl';

type TableRow<Column extends string> = Record<Column, string>;

/** Returns null if the archive has no entry named `fileName`. */
async function openEntry(archivePath: string, fileName: string): Promise<Readable | null> {
  const zipFile = await openZipFile(archivePath);
  for await (const entry of zipFile.eachEntry()) {
    if (path.posix.basename(entry.fileName) === fileName) {
      return await zipFile.openReadStreamPromise(entry);
    }
  }
  return null;
}

/** Identifies the archive's content by its stored checksums, without reading the entries. */
export async function readFingerprint(archivePath: string): Promise<string> {
  const zipFile = await openZipFile(archivePath);
  const checksums: number[] = [];
  for await (const entry of zipFile.eachEntry()) checksums.push(entry.crc32);
  return checksums.join();
}

export async function readMetadata(
  archivePath: string,
): Promise<{ name: string; version: string }> {
  const stream = await openEntry(archivePath, 'metadata.yaml');
  if (!stream) throw new Error(`${archivePath} is not a ColDP archive: metadata.yaml is missing`);
  // The failsafe schema keeps a version such as 2025.10 a string.
  const metadata: Record<string, string | undefined> = parseYaml(await readText(stream), {
    schema: 'failsafe',
  });
  return { name: metadata.title ?? '', version: metadata.version ?? metadata.issued ?? '' };
}

async function* readLineBatches(stream: Readable): AsyncGenerator<string[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let partialLine = '';
  for await (const chunk of stream) {
    const lines = (partialLine + decoder.decode(chunk, { stream: true })).split(/[\r\n]/);
    partialLine = lines.pop() ?? '';
    yield lines.filter(Boolean);
  }
  if (partialLine) yield [partialLine + decoder.decode()];
}

/** An escaped tab or line break becomes a space, because no name contains one. */
function unescapeField(field = ''): string {
  if (!field.includes('\\')) return field.trim();
  return field.replace(/\\([\\tnr])/g, (_escape, code) => (code === '\\' ? code : ' ')).trim();
}

/** Streams `columns` of a table, selected by header. A missing column or table is empty. */
export async function* readTable<Column extends string>(
  archivePath: string,
  fileName: string,
  columns: readonly Column[],
): AsyncGenerator<TableRow<Column>[]> {
  const stream = await openEntry(archivePath, fileName);
  if (!stream) return;
  let columnIndexes: [Column, number][] = [];
  let neededFieldCount = 0;

  function parseRow(line: string): TableRow<Column> {
    const fields = line.split('\t', neededFieldCount);
    const row = {} as TableRow<Column>;
    for (const [column, index] of columnIndexes) row[column] = unescapeField(fields[index]);
    return row;
  }

  for await (const lines of readLineBatches(stream)) {
    const headerLine = columnIndexes.length === 0 && lines.shift();
    if (headerLine) {
      const headers = headerLine.split('\t').map((header) => header.trim().replace(/^col:/, ''));
      columnIndexes = columns.map((column) => [column, headers.indexOf(column)]);
      neededFieldCount = Math.max(...columnIndexes.map(([, index]) => index)) + 1;
    }
    yield lines.map(parseRow);
  }
}
