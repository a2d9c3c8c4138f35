import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createCheckpoint } from '~/lib/async/checkpoint';
import { InvalidBackupError } from '~/lib/backup/backupError';
import type { FileReader } from '~/services/files';
import { openZipReader } from './zipReader';

/** Reads `bytes` as the end of a file whose first `paddingByteCount` bytes are zero. */
function createReader(bytes: Uint8Array, paddingByteCount = 0): FileReader {
  const byteCount = paddingByteCount + bytes.length;
  return {
    byteCount,
    readBytes: async (offset, length) =>
      new Uint8Array(Math.max(0, Math.min(length, byteCount - offset))).map(
        (_, index) => bytes[offset + index - paddingByteCount] ?? 0,
      ),
    close: async () => undefined,
  };
}

async function readEntryTexts(reader: FileReader) {
  const zip = await openZipReader(reader, createCheckpoint(undefined));
  const texts: string[] = [];
  for (const entry of zip.entries) {
    const parts: string[] = [];
    await zip.readText(entry, async (text) => void parts.push(text));
    texts.push(parts.join(''));
  }
  return texts;
}

it('reads ZIP64 entries that lie beyond 4 GB', async () => {
  // The bytes that Python's zipfile wrote to a file that was positioned at 5,000,000,000.
  const tail = readFileSync(path.join(__dirname, 'fixtures/zip64Tail.bin'));

  expect(await readEntryTexts(createReader(tail, 5_000_000_000))).toEqual(['first', 'second']);
});

it('reads an entry that contains zip signatures', async () => {
  const text = 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06'.repeat(3);
  const bytes = zipSync({ 'a.jpg': strToU8(text) }, { level: 0 });

  expect(await readEntryTexts(createReader(bytes))).toEqual([text]);
});

it('decodes a character that spans two chunks', async () => {
  const text = '€'.repeat(30_000);
  const bytes = zipSync({ 'a.txt': strToU8(text) }, { level: 0 });

  expect(await readEntryTexts(createReader(bytes))).toEqual([text]);
});

it('passes on no byte beyond the stated size of an entry', async () => {
  const bytes = zipSync({ 'a.jpg': new Uint8Array(100_000) });
  const zip = await openZipReader(createReader(bytes), createCheckpoint(undefined));
  const onChunk = jest.fn();

  const read = zip.readBytes({ ...zip.entries[0]!, byteCount: 10 }, onChunk);

  await expect(read).rejects.toThrow('a.jpg exceeds 10 bytes');
  expect(onChunk).not.toHaveBeenCalled();
});

it('returns the original text or refuses the file, whichever byte is changed', async () => {
  const text = 'Bellis perennis, '.repeat(5);
  const bytes = zipSync({ 'a.txt': strToU8(text) }, { mtime: '2027-05-15' });
  const bitMask = fc.integer({ min: 1, max: 255 });

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), bitMask, async (damagedIndex, mask) => {
      const damagedBytes = bytes.map((byte, index) =>
        index === damagedIndex ? byte ^ mask : byte,
      );

      await readEntryTexts(createReader(damagedBytes)).then(
        (texts) => expect(texts).toEqual([text]),
        (error) => expect(error).toBeInstanceOf(InvalidBackupError),
      );
    }),
    { seed: 7, numRuns: 500 },
  );
});
