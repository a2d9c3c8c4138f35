import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { createNodeFiles } from '../../dev/node/files';
import { createTestDirectory } from '../../dev/testing/testStorage';
import { installReference } from './installReference';

function createInstaller() {
  const files = createNodeFiles(createTestDirectory());
  const directoryUri = files.getCacheUri('reference');
  const onInstallStart = jest.fn();
  return {
    onInstallStart,
    listFiles: () => readdirSync(directoryUri),
    installVersion: (version: string, copiedText = 'complete') =>
      installReference(files, {
        manifest: { version, byteCount: 'complete'.length },
        directoryUri,
        onInstallStart,
        async copyBundledFile(targetUri) {
          mkdirSync(directoryUri, { recursive: true });
          writeFileSync(targetUri, copiedText);
        },
      }),
  };
}

it('installs a version only once', async () => {
  const { installVersion, onInstallStart } = createInstaller();

  await installVersion('a');
  await installVersion('a');

  expect(onInstallStart).toHaveBeenCalledTimes(1);
});

it('replaces the previous version after an update', async () => {
  const { installVersion, listFiles } = createInstaller();

  await installVersion('a');
  await installVersion('b');

  expect(listFiles()).toEqual(['reference-b.db']);
});

it('rejects a truncated copy and leaves no file', async () => {
  const { installVersion, listFiles } = createInstaller();

  await expect(installVersion('a', 'com')).rejects.toThrow('has 3 bytes, expected 8');

  expect(listFiles()).toEqual([]);
});
