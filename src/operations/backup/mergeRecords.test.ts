import { deleteEntity } from '~/db/table';
import { FINDS, SITES } from '~/db/tables';
import { type Attribute, BASIC_TEMPLATE_ID } from '~/lib/entities';
import { createId } from '~/lib/ids';
import {
  buildAttribute,
  buildExcursion,
  buildFind,
  buildPhoto,
  buildSeries,
  buildSite,
  buildTemplate,
  SITE_ID,
  TEMPLATE_ID,
} from '../../../dev/records/builders';
import { insertRecords, readRecords, type RecordSet } from '../../../dev/records/recordSet';
import {
  buildBackupFile,
  createStorageWithFiles,
  writeBackupFile,
} from '../../../dev/testing/testBackups';
import type { RecordStorage } from '../recordStorage';
import { restoreBackup } from './restoreBackup';

const excursions = [buildExcursion()];

/** Restores a backup of each of `restoredSets` in turn, and returns the resulting records. */
async function mergeRecordSets(localSet: RecordSet, ...restoredSets: RecordSet[]) {
  const storage = await createStorageWithFiles(localSet);
  for (const records of restoredSets) await restoreBackup(storage, await buildBackupFile(records));
  return readRecords(storage.database);
}

function listVisibleLabels({ attributes }: { attributes: Attribute[] }) {
  return attributes.filter(({ deletedAt }) => deletedAt === null).map(({ label }) => label);
}

describe('records', () => {
  it.each([
    [21, 'restored'],
    [20, 'local'],
    [19, 'local'],
  ])('resolves updatedAt %d against a local 20 as %s', async (updatedAt, expectedNotes) => {
    const find = buildFind({ notes: 'local', updatedAt: 20 });

    const { finds } = await mergeRecordSets(
      { excursions, finds: [find] },
      { excursions, finds: [{ ...find, notes: 'restored', updatedAt }] },
    );

    expect(finds.map(({ notes }) => notes)).toEqual([expectedNotes]);
  });

  it('keeps the local finds of an excursion that the backup updates', async () => {
    const { finds } = await mergeRecordSets(
      { excursions: [buildExcursion({ updatedAt: 1 })], finds: [buildFind({ notes: 'local' })] },
      { excursions, finds: [buildFind({ notes: 'restored' })] },
    );

    expect(finds.map(({ notes }) => notes)).toEqual(['local', 'restored']);
  });

  it('restores more finds than fit in one batch', async () => {
    const finds = Array.from({ length: 450 }, () => buildFind({ notes: 'Weißstorch 🪺' }));

    expect((await mergeRecordSets({}, { excursions, finds })).finds).toEqual(finds);
  });

  it('restores the links to a site and a find that were deleted after the backup', async () => {
    const find = buildFind();
    const storage = await createStorageWithFiles({
      sites: [buildSite()],
      excursions: [buildExcursion({ siteId: SITE_ID })],
      finds: [find],
      photos: [buildPhoto({ findId: find.id })],
      series: [buildSeries({ findId: find.id })],
    });
    const uri = await writeBackupFile(storage);
    await storage.database.write(async (transaction) => {
      await deleteEntity(transaction, FINDS, find.id);
      await deleteEntity(transaction, SITES, SITE_ID);
    });

    await restoreBackup(storage, uri);

    expect(await readRecords(storage.database)).toMatchObject({
      excursions: [{ siteId: SITE_ID }],
      photos: [{ findId: find.id }],
      series: [{ findId: find.id }],
    });
  });
});

describe('active excursions', () => {
  const activeExcursion = buildExcursion({ startedAt: 1000, updatedAt: 1000 });

  it('ends a restored one at its last find, and leaves the local one active', async () => {
    const records = await mergeRecordSets(
      { excursions: [{ ...activeExcursion, id: createId() }] },
      { excursions: [activeExcursion], finds: [buildFind({ observedAt: 5000 })] },
    );

    expect(records.excursions.map(({ endedAt }) => endedAt)).toEqual([null, 5000]);
  });

  it('moves the end when a later backup has more finds', async () => {
    const records = await mergeRecordSets(
      {},
      { excursions: [activeExcursion] },
      { excursions: [activeExcursion], finds: [buildFind({ observedAt: 7000 })] },
    );

    expect(records.excursions).toMatchObject([{ endedAt: 7000 }]);
  });

  it('keeps the local one active when the backup has a newer, ended version', async () => {
    const records = await mergeRecordSets(
      { excursions: [activeExcursion] },
      { excursions: [{ ...activeExcursion, name: 'Renamed', endedAt: 2000, updatedAt: 2000 }] },
    );

    expect(records.excursions).toMatchObject([{ name: 'Renamed', startedAt: 1000, endedAt: null }]);
  });
});

describe('templates', () => {
  it('takes over the edits to the built-in template', async () => {
    const template = buildTemplate({ id: BASIC_TEMPLATE_ID, builtIn: true, version: 3 });

    const records = await mergeRecordSets(
      {},
      { templates: [template], attributes: [buildAttribute()] },
    );

    expect(records.templates).toEqual([template]);
    expect(listVisibleLabels(records)).toEqual(['Habitat']);
  });

  it('keeps a template and an attribute that the other phone deleted', async () => {
    const attribute = buildAttribute({ updatedAt: 10 });
    const deletion = { deletedAt: 20, updatedAt: 20 };

    const records = await mergeRecordSets(
      { templates: [buildTemplate({ version: 4, updatedAt: 10 })], attributes: [attribute] },
      { templates: [buildTemplate(deletion)], attributes: [{ ...attribute, ...deletion }] },
    );

    expect(records.templates[1]).toMatchObject({ version: 4, deletedAt: null });
    expect(listVisibleLabels(records)).toEqual(['Habitat']);
  });

  it.each([0, 20])(
    'keeps an attribute in both templates that share its ID, for updatedAt %d',
    async (updatedAt) => {
      const attribute = buildAttribute({ updatedAt: 0 });
      const otherRecords = {
        templates: [buildTemplate()],
        attributes: [{ ...attribute, templateId: TEMPLATE_ID, updatedAt }],
      };

      const records = await mergeRecordSets(
        { attributes: [attribute] },
        otherRecords,
        otherRecords,
      );

      expect(records.attributes).toMatchObject([
        { templateId: BASIC_TEMPLATE_ID, deletedAt: null },
        { templateId: TEMPLATE_ID, deletedAt: null },
      ]);
    },
  );

  it('swaps the keys of two unused attributes', async () => {
    const first = buildAttribute({ label: 'First', key: 'a', updatedAt: 10 });
    const second = buildAttribute({ label: 'Second', key: 'b', updatedAt: 10 });
    const swappedAttributes = [
      { ...first, key: 'b', updatedAt: 20 },
      { ...second, key: 'a', updatedAt: 20 },
    ];

    const records = await mergeRecordSets(
      { attributes: [first, second] },
      { attributes: swappedAttributes },
    );

    expect(records.attributes).toEqual(swappedAttributes);
  });
});

describe('a key that two phones added', () => {
  const localSex = buildAttribute({ key: 'sex', label: 'Sex', updatedAt: 10 });
  const otherSex = buildAttribute({ key: 'sex', label: 'Geschlecht', updatedAt: 20 });
  const otherRecords = {
    excursions,
    attributes: [otherSex],
    finds: [buildFind({ values: { [otherSex.id]: 'weiblich' } })],
  };

  async function transferBackup(source: RecordStorage, target: RecordStorage) {
    await restoreBackup(target, await writeBackupFile(source));
  }

  it('shows the local attribute and keeps the other values, also after a second restore', async () => {
    const records = await mergeRecordSets({ attributes: [localSex] }, otherRecords, otherRecords);

    expect(records.attributes).toEqual([localSex, { ...otherSex, deletedAt: 20 }]);
    expect(records.finds[0]?.values).toEqual({ [otherSex.id]: 'weiblich' });
  });

  it('leaves each phone its own attribute after edits and restores in both directions', async () => {
    const local = await createStorageWithFiles({ attributes: [localSex] });
    const other = await createStorageWithFiles(otherRecords);

    await transferBackup(other, local);
    await insertRecords(local.database, {
      attributes: [{ ...otherSex, order: 1, deletedAt: 20, updatedAt: 30 }],
    });
    await transferBackup(local, other);
    await transferBackup(other, local);

    expect(listVisibleLabels(await readRecords(local.database))).toEqual(['Sex']);
    expect(listVisibleLabels(await readRecords(other.database))).toEqual(['Geschlecht']);
  });
});

describe('an attribute whose unit differs between two phones', () => {
  const height = buildAttribute({ key: 'height', type: 'number', unit: 'cm', updatedAt: 20 });

  it.each([10, 30])('keeps each value with its unit for updatedAt %d', async (updatedAt) => {
    const otherRecords = {
      excursions,
      attributes: [{ ...height, unit: 'm', updatedAt }],
      finds: [buildFind({ values: { [height.id]: 1.5 } })],
    };

    const { attributes, finds } = await mergeRecordSets(
      { excursions, attributes: [height], finds: [buildFind({ values: { [height.id]: 30 } })] },
      otherRecords,
      otherRecords,
    );

    expect(
      attributes.map(({ id, unit }) => [unit, finds.flatMap(({ values }) => values[id] ?? [])]),
    ).toEqual([
      ['cm', [30]],
      ['m', [1.5]],
    ]);
  });

  it('keeps the unit of a find-only value whose find is newer and whose attribute is older', async () => {
    const find = buildFind({ values: { [height.id]: 30 }, updatedAt: 20 });
    const ownHeight = { ...height, templateId: null, findId: find.id };

    const { attributes, finds } = await mergeRecordSets(
      { excursions, attributes: [ownHeight], finds: [find] },
      {
        excursions,
        attributes: [{ ...ownHeight, unit: 'm', updatedAt: 10 }],
        finds: [{ ...find, values: { [height.id]: 1.5 }, updatedAt: 30 }],
      },
    );

    expect(attributes.map(({ id, unit }) => [unit, finds[0]?.values[id]])).toEqual([
      ['cm', undefined],
      ['m', 1.5],
    ]);
  });
});
