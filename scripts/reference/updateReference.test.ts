import { zipSync } from 'fflate';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { searchTaxa } from '~/db/taxa/searchTaxa';
import { listTaxonDatabases } from '~/db/taxa/taxonDatabases';
import { REGIONAL_DATABASE_IDS } from '~/lib/taxa/checklist';
import { createTestDirectory } from '../../dev/testing/testStorage';
import { withReferenceStorage } from './referenceStorage';
import { updateReference } from './updateReference';

const HEADER = 'col:ID|col:parentID|status|col:rank|col:scientificName|col:kingdom';

const GROUP_ROWS = [
  'Animalia||accepted|kingdom|Animalia',
  'Fungi||accepted|kingdom|Fungi',
  ...['Aves', 'Mammalia', 'Reptilia', 'Amphibia', 'Teleostei'].map(
    (name) => `${name}|Animalia|accepted|class|${name}`,
  ),
  ...['Lepidoptera', 'Odonata', 'Orthoptera', 'Coleoptera'].map(
    (name) => `${name}|Animalia|accepted|order|${name}`,
  ),
];

const MAGPIE_ROWS = [
  '3|2|synonym|species|Corvus pica',
  '2|1|accepted|species|Pica pica',
  '1|Aves|accepted|family|Corvidae',
];

const onComplete = jest.fn();
let directory: string;

function writeArchive(name: string, usageRows: string[], vernacularRows: string[] = []) {
  const encodeTable = (rows: string[]) =>
    Uint8Array.from(Buffer.from(rows.join('\n').replaceAll('|', '\t')));
  const archivePath = path.join(directory, `${name}.zip`);
  writeFileSync(
    archivePath,
    zipSync({
      'metadata.yaml': encodeTable([`title: ${name}`, 'version: 2025.10']),
      'NameUsage.tsv': encodeTable([HEADER, ...usageRows]),
      'VernacularName.tsv': encodeTable(['taxonID|language|name|preferred', ...vernacularRows]),
    }),
  );
  return archivePath;
}

function runBuild(worldArchivePath?: string) {
  return updateReference({
    checklistDirectory: directory,
    outputDirectory: directory,
    worldArchivePath,
    reporter: { onProgress: jest.fn(), onComplete },
  });
}

function listDatabases() {
  return withReferenceStorage((storage) => listTaxonDatabases(storage.reference), directory);
}

async function findIdentification(text: string) {
  const request = { text, databaseId: null, history: [] };
  const { results } = await withReferenceStorage(
    (storage) => searchTaxa(storage, request),
    directory,
  );
  return results[0]?.identification;
}

beforeEach(() => {
  onComplete.mockClear();
  directory = createTestDirectory();
  writeArchive(
    'world',
    [...GROUP_ROWS, 'p|Aves|accepted|species|Pica pica|Animalia'],
    ['p|deu|Elster'],
  );
  for (const id of REGIONAL_DATABASE_IDS)
    writeArchive(id, ['1||accepted|species|Carex flava s. str.|Plantae']);
});

it('builds 15 databases with counted records and their versions', async () => {
  await runBuild();

  const databases = await listDatabases();

  expect(databases).toHaveLength(15);
  expect(databases[0]).toMatchObject({ id: 'world', recordCount: 12, version: '2025.10' });
  expect(databases[5]).toMatchObject({ id: 'birds', recordCount: 2, kind: 'section' });
});

it('moves a sense qualifier from the name to the author', async () => {
  await runBuild();

  expect(await findIdentification('carfla')).toMatchObject({
    scientificName: 'Carex flava',
    author: 's. str.',
  });
});

it('builds again only after an archive has changed', async () => {
  const outcomes = [await runBuild(), await runBuild()];
  writeArchive('germansl-algae', ['1||accepted|genus|Chara|Plantae']);

  expect([...outcomes, await runBuild()]).toEqual(['built', 'current', 'built']);
});

describe('with another world archive', () => {
  it('classifies names by following parent IDs', async () => {
    await runBuild(writeArchive('col', [...MAGPIE_ROWS, ...GROUP_ROWS]));

    expect(await findIdentification('Corvus pica')).toMatchObject({
      scientificName: 'Pica pica',
      family: 'Corvidae',
      kingdom: 'Animalia',
      organismGroup: 'birds',
    });
  });

  it('keeps the bundled vernacular name, and adds the preferred one of another language', async () => {
    const vernacularRows = ['2|deu|Atzel', '2|eng|Pie', '2|eng|Common\\tMagpie|true', '2|eng|Pyet'];

    await runBuild(writeArchive('col', [...MAGPIE_ROWS, ...GROUP_ROWS], vernacularRows));

    expect(await findIdentification('Pica pica')).toMatchObject({
      vernacularDe: 'Elster',
      vernacularEn: 'Common Magpie',
    });
  });

  it('counts the skipped rows by reason', async () => {
    const invalidRows = [
      '4||bare name|genus|Nudum',
      '5|6|synonym|genus|Aus',
      '6|5|synonym|genus|Bus',
      '7||accepted',
    ];

    await runBuild(writeArchive('col', [...GROUP_ROWS, ...invalidRows]));

    expect(onComplete).toHaveBeenCalledWith(
      'world',
      11,
      new Map([
        ['status "bare name"', 1],
        ['synonym without an accepted taxon', 2],
        ['empty scientificName', 1],
      ]),
    );
  });

  it('fails if a group is empty, and keeps the previous build', async () => {
    await runBuild();

    await expect(runBuild(writeArchive('col', GROUP_ROWS.slice(0, -1)))).rejects.toThrow(
      'no names in these groups: beetles',
    );

    expect(await runBuild()).toBe('current');
  });

  it('keeps the choice in a later build', async () => {
    await runBuild(writeArchive('col', GROUP_ROWS));
    writeArchive('germansl-algae', ['1||accepted|genus|Chara|Plantae']);

    await runBuild();

    expect((await listDatabases())[0]?.name).toBe('col');
  });

  it('stays current after the archive is deleted', async () => {
    const archivePath = writeArchive('col', GROUP_ROWS);
    await runBuild(archivePath);

    rmSync(archivePath);

    expect(await runBuild()).toBe('current');
  });
});
