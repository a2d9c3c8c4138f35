import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { strToU8 } from 'fflate';
import {
  buildAttribute,
  buildExcursion,
  buildFind,
  buildPhoto,
} from '../../../dev/records/builders';
import {
  buildBackupFile,
  editZipEntries,
  readStorageContents,
  replaceEntryText,
} from '../../../dev/testing/testBackups';
import { createTestStorage } from '../../../dev/testing/testStorage';
import { restoreBackup } from './restoreBackup';

const FINDS_ENTRY = 'records/finds.jsonl';
const photo = buildPhoto();
const dateAttribute = buildAttribute({ type: 'date' });
const records = {
  excursions: [buildExcursion()],
  finds: [buildFind({ notes: 'Flowering', values: { [dateAttribute.id]: '2027-05-01' } })],
  attributes: [dateAttribute],
  photos: [photo],
};

type FileEdit = (uri: string) => void;

function replaceText(entryName: string, pattern: string | RegExp, replacement: string): FileEdit {
  return (uri) => replaceEntryText(uri, entryName, pattern, replacement);
}

function setEntry(entryName: string, text: string): FileEdit {
  return (uri) => editZipEntries(uri, (entries) => (entries[entryName] = strToU8(text)));
}

function deleteEntry(entryName: string): FileEdit {
  return (uri) => editZipEntries(uri, (entries) => delete entries[entryName]);
}

/** Flips one bit of `text` inside the zip, and leaves the checksums as they are. */
function flipBit(text: string): FileEdit {
  return (uri) => {
    editZipEntries(uri, () => undefined);
    const bytes = readFileSync(uri);
    bytes[bytes.indexOf(text)]! ^= 1;
    writeFileSync(uri, bytes);
  };
}

function moveIntoDirectory(uri: string) {
  editZipEntries(uri, (entries) => {
    for (const [name, bytes] of Object.entries(entries)) {
      entries[`My backup/${name}`] = bytes;
      delete entries[name];
    }
    entries['__MACOSX/My backup/._manifest.json'] = strToU8('metadata');
  });
}

it.each<[string, string, FileEdit]>([
  ['an empty file', 'notBackup', (uri) => truncateSync(uri, 0)],
  ['a CSV file', 'notBackup', (uri) => writeFileSync(uri, 'Art;Autor\n'.repeat(10))],
  ['a zip without a manifest', 'notBackup', deleteEntry('manifest.json')],
  ['the manifest of another app', 'notBackup', setEntry('manifest.json', '{"name":"other"}')],
  ['a file without its last byte', 'truncated', (uri) => truncateSync(uri, statSync(uri).size - 1)],
  ['a file cut after 500 bytes', 'truncated', (uri) => truncateSync(uri, 500)],
  ['backup/2', 'newerFormat', setEntry('manifest.json', '{"format":"backup/2"}')],
  ['a parent path', 'unsafePath', setEntry('photos/../../databases/records.db', 'x')],
  ['a Windows parent path', 'unsafePath', setEntry('photos\\..\\x.jpg', 'x')],
  ['an absolute path', 'unsafePath', setEntry('/photos/x.jpg', 'x')],
  ['a flipped bit in a photo', 'damaged', flipBit('image of')],
  ['a flipped bit in a record', 'damaged', flipBit('Flowering')],
  ['a missing photo entry', 'damaged', deleteEntry(photo.fileUri)],
  ['an entry above its manifest size', 'damaged', setEntry(photo.fileUri, 'x'.repeat(1000))],
  ['a missing record', 'damaged', replaceText(FINDS_ENTRY, /.*\n/, '')],
  ['a line that is not JSON', 'damaged', replaceText(FINDS_ENTRY, '{', '')],
  ['a date value in another format', 'damaged', replaceText(FINDS_ENTRY, '2027-05-01', '1.5.27')],
  ['a latitude of 91', 'damaged', replaceText(FINDS_ENTRY, '48.24731', '91')],
  ['a longitude without a latitude', 'damaged', replaceText(FINDS_ENTRY, '48.24731', 'null')],
  ['a find of an unknown excursion', 'damaged', replaceText(FINDS_ENTRY, '000e1"', '000e2"')],
])('refuses %s as %s, and changes nothing', async (_description, reason, editFile) => {
  const uri = await buildBackupFile(records);
  editFile(uri);
  const storage = await createTestStorage();
  const contentsBefore = await readStorageContents(storage);

  await expect(restoreBackup(storage, uri)).rejects.toMatchObject({ reason });

  expect(await readStorageContents(storage)).toEqual(contentsBefore);
});

it.each<[string, FileEdit]>([
  ['a root directory', moveIntoDirectory],
  ['CRLF line ends', replaceText(FINDS_ENTRY, '\n', '\r\n')],
  ['no final line feed', replaceText(FINDS_ENTRY, '\n', '')],
  ['a byte order mark', replaceText(FINDS_ENTRY, /^/, '\ufeff')],
  ['an unknown field', replaceText(FINDS_ENTRY, '{', '{"weather":"rain",')],
  ['a file path in a photo', replaceText('records/photos.jsonl', '{', '{"fileUri":"other.jpg",')],
])('restores a backup with %s', async (_description, editFile) => {
  const uri = await buildBackupFile(records);
  editFile(uri);
  const storage = await createTestStorage();

  await restoreBackup(storage, uri);

  expect(await readStorageContents(storage)).toMatchObject(records);
});
