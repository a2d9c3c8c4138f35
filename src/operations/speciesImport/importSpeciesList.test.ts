import { encode } from 'iconv-lite';
import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openImportedDatabase } from '~/db/taxa/schema';
import { listTaxonDatabases } from '~/db/taxa/taxonDatabases';
import { i18n } from '~/i18n';
import { CancelledError } from '~/lib/async/cancellation';
import { describeImportError } from '~/lib/speciesList/speciesListError';
import type { SimulationStore } from '../../../dev/fakes/simulation';
import { importWithSuggestedFormat, listStoredRecords } from '../../../dev/node/speciesImport';
import { generateSpeciesListText } from '../../../dev/records/speciesListText';
import { createTestServices } from '../../../dev/testing/testServices';
import { createTestDirectory } from '../../../dev/testing/testStorage';
import { type ImportProgress, importSpeciesList } from './importSpeciesList';
import { openSpeciesList } from './openSpeciesList';

async function setUpImport(content: string | Uint8Array) {
  const directory = createTestDirectory();
  const { files, sqlite, simulation } = createTestServices(directory);
  const filePath = path.join(directory, 'species.csv');
  writeFileSync(filePath, content);
  return { storage: { database: await openImportedDatabase(sqlite), files }, filePath, simulation };
}

async function importContent(content: string | Uint8Array) {
  const { storage, filePath } = await setUpImport(content);
  const result = await importWithSuggestedFormat(storage, filePath);
  return { ...result, records: await listStoredRecords(storage.database) };
}

describe('decoding', () => {
  const text = 'Art;Autor\nRubus bertramii;Müll.\n';

  it.each([
    ['UTF-8', encode(text, 'utf-8')],
    ['UTF-8 with a byte order mark', encode(text, 'utf-8', { addBOM: true })],
    ['Windows-1252 with CRLF', encode(text.replaceAll('\n', '\r\n'), 'windows-1252')],
    ['UTF-16LE with a byte order mark', encode(text, 'utf-16le', { addBOM: true })],
    ['UTF-16BE with a byte order mark', encode(text, 'utf-16be', { addBOM: true })],
    ['UTF-16LE without a byte order mark', encode(text, 'utf-16le')],
  ])('stores the same record from %s', async (_, bytes) => {
    expect((await importContent(bytes)).records).toEqual([
      {
        scientificName: 'Rubus bertramii',
        author: 'Müll.',
        rank: '',
        family: '',
        kingdom: '',
        acceptedName: null,
        vernacular: '',
      },
    ]);
  });

  it.each(['utf-8', 'windows-1252'])('detects %s from an umlaut after 300 KB', async (encoding) => {
    const asciiRows = `Poa annua;L.;${'x'.repeat(3_000)}\n`.repeat(100);
    const bytes = encode(`Art;Autor;Notiz\n${asciiRows}Rubus bertramii;Müll.;\n`, encoding);

    expect((await importContent(bytes)).records.at(-1)?.author).toBe('Müll.');
  });

  it('names the row and the cause of an undecodable character', async () => {
    const bytes = encode('Art;Autor\nPoa annua;L.\nRubus bertramii;Müll.\n', 'windows-1252');
    const { storage, filePath } = await setUpImport(bytes);
    const list = await openSpeciesList(storage.files, filePath);
    const utf8List = { ...list, format: { ...list.format, encoding: 'UTF-8' as const } };

    const error = await importSpeciesList(storage, utf8List, 'Flora').catch((cause) => cause);

    expect(describeImportError(error, i18n.t)).toContain(
      'Row 3 has a character that cannot be read in the chosen encoding.',
    );
  });
});

describe('rows', () => {
  it('counts empty and nameless rows below the header as skipped', async () => {
    const result = await importContent('Flora\n\nArt;Autor\nPoa annua;L.\n\n;\n;Mill.\nPoa;L.\n');

    expect(result).toMatchObject({ importedCount: 2, skippedCount: 3 });
  });

  it('stores a synonym whose accepted name has no row', async () => {
    const { records } = await importContent('Name;Synonym of\nParus ater;Periparus ater\n');

    expect(records).toMatchObject([
      { scientificName: 'Parus ater', acceptedName: 'Periparus ater' },
    ]);
  });

  it('stores SQL syntax as text', async () => {
    const { records } = await importContent(`Art,Autor\nPoa annua,"'); DROP TABLE names; --"\n`);

    expect(records[0]?.author).toBe("'); DROP TABLE names; --");
  });
});

describe('refusals', () => {
  const validRows = 'Poa annua\n'.repeat(200);

  it.each([
    ['noNames', null, ''],
    ['noNames', null, 'Art;Autor\n\n'],
    ['noNameColumn', null, 'Datum;Anzahl\n2027-05-15;3\n'],
    ['workbook', null, 'PK\x03\x04content'],
    ['unclosedQuote', 2, 'Art;Autor\n"Poa annua;L.\n'],
    ['unclosedQuote', 202, `Art\n${validRows}"Poa annua\nPoa supina\n`],
    ['undecodableCharacter', 202, `Art\n${validRows}Iso\uFFFDtes\n`],
    ['rowTooLong', 202, `Art\n${validRows}${'a'.repeat(70_000)}\n`],
  ])('throws %s at row %s and stores nothing', async (code, rowNumber, content) => {
    const { storage, filePath } = await setUpImport(content);

    await expect(importWithSuggestedFormat(storage, filePath)).rejects.toMatchObject({
      code,
      rowNumber,
    });
    expect(await storage.database.getRows('SELECT id FROM taxonDatabases')).toEqual([]);
  });

  it('refuses a file above 200 MB', async () => {
    const { storage, filePath } = await setUpImport('Art\n');
    truncateSync(filePath, 200_000_001);

    await expect(openSpeciesList(storage.files, filePath)).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  });
});

describe('an import that has written its first batch', () => {
  interface InterruptContext {
    controller: AbortController;
    simulation: SimulationStore;
  }

  async function startImport(interrupt: (context: InterruptContext) => void) {
    const { storage, filePath, simulation } = await setUpImport(generateSpeciesListText(5_001));
    const controller = new AbortController();
    const list = await openSpeciesList(storage.files, filePath);
    function onProgress({ stage, completedCount }: ImportProgress) {
      if (stage === 'writing' && completedCount >= 5_000) interrupt({ controller, simulation });
    }
    const options = { signal: controller.signal, onProgress };
    return { database: storage.database, result: importSpeciesList(storage, list, 'A', options) };
  }

  it('leaves no row when it is cancelled', async () => {
    const { database, result } = await startImport(({ controller }) => controller.abort());

    await expect(result).rejects.toThrow(CancelledError);
    expect(await listStoredRecords(database)).toEqual([]);
  });

  it('lists no database when the disk fills', async () => {
    const { database, result } = await startImport(({ simulation }) =>
      simulation.setState({ isDiskFull: true }),
    );

    await expect(result).rejects.toThrow('disk is full');
    expect(await listTaxonDatabases(database)).toEqual([]);
  });
});
