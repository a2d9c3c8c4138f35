import { readFile } from 'node:fs/promises';
import { getLockedValues } from '~/db/attributeLocks';
import { listFindAttributes } from '~/db/attributes';
import type { Database } from '~/db/connection';
import { upsertFindDraft } from '~/db/findDrafts';
import { getFind } from '~/db/finds';
import { toDefinition } from '~/lib/attributes/attributeDefinition';
import { type Attribute, BASIC_TEMPLATE_ID } from '~/lib/entities';
import {
  editOwnAttribute,
  isAttributeLocked,
  listFormAttributes,
} from '~/lib/finds/findAttributes';
import { type FindDraft, toFind } from '~/lib/finds/findDraft';
import {
  buildAttribute,
  buildExcursion,
  buildFind,
  buildIdentification,
  EXCURSION_ID,
} from '../../dev/records/builders';
import { buildExportRequest } from '../../dev/records/exportRequest';
import { ExportArchive } from '../../dev/testing/ExportArchive';
import { createTestStorage } from '../../dev/testing/testStorage';
import { writeExportArchive } from './export/writeExportArchive';
import { loadFindForm, saveFind } from './findForm';
import { needsRequiredValues, saveQuickFind } from './quickEntry';
import type { RecordStorage } from './recordStorage';
import { updateTemplate } from './templates';

const layer = buildAttribute({
  key: 'layer',
  type: 'choice',
  options: ['herb', 'tree'],
  required: true,
});
const ownHeight = toDefinition(
  buildAttribute({ label: 'Own height', key: 'height', type: 'number' }),
);
const herbValues = { [layer.id]: 'herb' };
const lockedHerb = { values: herbValues, lockStates: { [layer.id]: true } };
const withOwnHeight = {
  values: { ...herbValues, [ownHeight.id]: '1,5' },
  ownAttributes: [ownHeight],
};

let storage: RecordStorage;
let database: Database;

beforeEach(async () => {
  storage = await createTestStorage({ excursions: [buildExcursion()], attributes: [layer] });
  database = storage.database;
});

function loadForm(findId: string, count?: number) {
  return loadFindForm(database, EXCURSION_ID, findId, {
    identification: buildIdentification(),
    count,
  });
}

/** Opens the form, applies `changes` and saves. Returns the stored values. */
async function submitForm(findId: string, changes: Partial<FindDraft>) {
  const { initialDraft, savedFind, templateAttributes } = await loadForm(findId);
  const draft = { ...initialDraft, ...changes };
  const result = toFind(draft, savedFind, Date.now(), templateAttributes);
  if ('errors' in result) throw new Error(`draft has errors ${JSON.stringify(result.errors)}`);
  await saveFind(database, result.find, draft);
  return (await getFind(database, findId))?.values;
}

async function storeNewDraft(findId: string, changes: Partial<FindDraft>) {
  const draft = { ...(await loadForm(findId)).initialDraft, ...changes, baseDraft: null };
  await database.write((transaction) => upsertFindDraft(transaction, draft));
}

function setTemplateAttributes(attributes: Attribute[]) {
  return updateTemplate(database, BASIC_TEMPLATE_ID, { attributes });
}

describe('template changes', () => {
  it.each([
    [
      'its attribute was renamed and its option removed',
      [{ ...layer, label: 'Stratum', options: ['tree'] }],
    ],
    ['its attribute was deleted', []],
    ['a required attribute was added', [layer, buildAttribute({ required: true })]],
  ])('saves an old find with its value after %s', async (_description, attributes) => {
    await submitForm('first', { values: herbValues });
    await setTemplateAttributes(attributes);

    expect(await submitForm('first', { notes: 'Checked' })).toEqual(herbValues);
  });

  it('exports a value under its key after renaming, removing its option and deleting', async () => {
    await submitForm('first', withOwnHeight);
    await setTemplateAttributes([{ ...layer, label: 'Stratum', options: ['tree'] }]);
    await setTemplateAttributes([]);
    await submitForm('first', { notes: 'Checked' });
    const uri = storage.files.getCacheUri('export.zip');

    await writeExportArchive(storage, buildExportRequest(), uri);

    const archive = new ExportArchive(await readFile(uri));
    expect(archive.readTable('finds.csv')).toMatchObject([
      { findNotes: 'Checked', layer: 'herb', height: '1.5' },
    ]);
  });

  it('rejects clearing a required value', async () => {
    await submitForm('first', { values: herbValues });

    await expect(submitForm('first', { values: {} })).rejects.toThrow(layer.id);
  });

  it('refuses a type change while only a draft holds a value', async () => {
    await storeNewDraft('first', { values: herbValues });

    await expect(setTemplateAttributes([{ ...layer, type: 'date' }])).rejects.toThrow(
      'attributeInUse',
    );
  });

  it('saves the value of an attribute that was deleted while a draft held it', async () => {
    await storeNewDraft('first', { values: herbValues });
    await setTemplateAttributes([]);

    expect(await submitForm('first', {})).toEqual(herbValues);
  });
});

describe('a saved absence', () => {
  beforeEach(() => submitForm('absence', { countText: '0' }));

  it('is saved again without its required values', async () => {
    expect(await submitForm('absence', { notes: 'Checked' })).toEqual({});
  });

  it('needs its required values once its count is raised', async () => {
    await expect(submitForm('absence', { countText: '1' })).rejects.toThrow(layer.id);
  });

  it('opens with a prefilled count', async () => {
    expect((await loadForm('absence', 1)).initialDraft.countText).toBe('1');
  });
});

describe('needsRequiredValues', () => {
  it.each([
    [true, 'an absence without a required value', { count: 0 }],
    [false, 'an absence with its required values', { count: 0, values: herbValues }],
    [false, 'a counted find that predates a required attribute', { count: 1 }],
  ])('returns %s for %s', async (expected, _description, fields) => {
    expect(await needsRequiredValues(database, buildFind(fields))).toBe(expected);
  });
});

describe('own attributes', () => {
  it('belong to their find alone', async () => {
    expect(await submitForm('first', withOwnHeight)).toMatchObject({ [ownHeight.id]: 1.5 });

    expect((await loadForm('first')).initialDraft.ownAttributes).toEqual([ownHeight]);
    expect((await loadForm('second')).initialDraft.ownAttributes).toEqual([]);
  });

  it('hide an attribute that the template gains under the same key', async () => {
    await submitForm('first', withOwnHeight);
    await setTemplateAttributes([buildAttribute({ key: 'height' })]);

    const { templateAttributes, initialDraft } = await loadForm('first');

    expect(listFormAttributes(templateAttributes, initialDraft.ownAttributes)).toEqual([ownHeight]);
  });

  it('are removed together with their value', async () => {
    await submitForm('first', withOwnHeight);
    const { initialDraft } = await loadForm('first');

    const changes = editOwnAttribute(initialDraft, { action: 'delete', attributeId: ownHeight.id });

    expect(await submitForm('first', changes)).toEqual(herbValues);
    expect(await listFindAttributes(database, 'first')).toEqual([]);
  });
});

describe('locks', () => {
  beforeEach(() => submitForm('first', lockedHerb));

  it('fill the next form', async () => {
    expect((await loadForm('second')).initialDraft).toMatchObject(lockedHerb);
  });

  it('do not fill the form of an absence', async () => {
    expect((await loadForm('second', 0)).initialDraft.values).toEqual({});
  });

  it('follow a changed value', async () => {
    await submitForm('second', { values: { [layer.id]: 'tree' } });

    expect(await getLockedValues(database, EXCURSION_ID)).toEqual({ [layer.id]: 'tree' });
  });

  it('are released by saving with the lock open', async () => {
    await submitForm('second', { lockStates: { [layer.id]: false } });

    expect(await getLockedValues(database, EXCURSION_ID)).toEqual({});
  });

  it('are independent of an edited find that has another value', async () => {
    await saveFind(database, buildFind({ id: 'old', values: { [layer.id]: 'tree' } }));

    expect(await submitForm('old', { notes: 'Checked' })).toEqual({ [layer.id]: 'tree' });
    expect(await getLockedValues(database, EXCURSION_ID)).toEqual(herbValues);
  });

  it('keep their value when a saved find with that value is corrected', async () => {
    await submitForm('first', { values: { [layer.id]: 'tree' } });

    expect(await getLockedValues(database, EXCURSION_ID)).toEqual(herbValues);
  });

  it.each([
    ['herb', true],
    ['tree', false],
  ])('give a saved find with the input %s the state isLocked = %s', async (input, expected) => {
    const draft = { ...(await loadForm('first')).initialDraft, values: { [layer.id]: input } };

    expect(isAttributeLocked(draft, herbValues, layer.id)).toBe(expected);
  });

  it('fill a required attribute in quick entry', async () => {
    await saveQuickFind(database, buildFind({ id: 'quick' }));

    expect((await getFind(database, 'quick'))?.values).toEqual(herbValues);
  });

  it('stop quick entry once their option is removed', async () => {
    await setTemplateAttributes([{ ...layer, options: ['tree'] }]);

    expect(await saveQuickFind(database, buildFind({ id: 'quick' }))).toBe(false);
    expect(await getFind(database, 'quick')).toBeNull();
  });
});
