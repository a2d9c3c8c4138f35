import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { createNodeFiles } from '../../dev/node/files';
import { ExportArchive } from '../../dev/testing/ExportArchive';
import { createTestServices } from '../../dev/testing/testServices';
import { createTestDirectory } from '../../dev/testing/testStorage';
import { writeFileBytes } from './fileStreams';
import { writeZipFile } from './zipWriter';

it('writes text and file entries of any length that read back unchanged', async () => {
  const files = createNodeFiles(createTestDirectory());
  const sourceUri = files.getCacheUri('source');
  const zipUri = files.getCacheUri('test.zip');
  const chunk = fc
    .tuple(fc.string({ unit: 'binary' }), fc.nat(5_000))
    .map(([text, count]) => text.repeat(count));

  await fc.assert(
    fc.asyncProperty(fc.array(chunk, { maxLength: 4 }), async (chunks) => {
      const content = chunks.join('');
      await writeFileBytes(files, sourceUri, Buffer.from(content));

      await writeZipFile(files, zipUri, async (zip) => {
        await zip.addTextEntry('text', async (writeText) => {
          for (const text of chunks) await writeText(text);
        });
        await zip.addFileEntry('file', sourceUri);
      });

      const archive = new ExportArchive(readFileSync(zipUri));
      return archive.readText('text') === content && archive.readText('file') === content;
    }),
    { seed: 1, numRuns: 10, examples: [[[]], [['a'.repeat(65_535)]], [['a'.repeat(131_072)]]] },
  );
});

it('leaves no file when the disk fills', async () => {
  const { files, simulation } = createTestServices();
  const uri = files.getCacheUri('test.zip');

  const result = writeZipFile(files, uri, async (zip) => {
    await zip.addTextEntry('text', (writeText) => writeText('content'));
    simulation.setState({ isDiskFull: true });
  });

  await expect(result).rejects.toThrow('ENOSPC');
  expect(await files.getByteCount(uri)).toBeNull();
});
