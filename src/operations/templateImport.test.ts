import { listTemplateAttributes } from '~/db/attributes';
import type { Database } from '~/db/connection';
import { listTemplates } from '~/db/templates';
import { i18n } from '~/i18n';
import { toDefinition } from '~/lib/attributes/attributeDefinition';
import { BASIC_TEMPLATE_ID } from '~/lib/entities';
import { createId } from '~/lib/ids';
import {
  buildAttribute,
  buildExcursion,
  buildFind,
  buildTemplate,
  TEMPLATE_ID,
} from '../../dev/records/builders';
import { insertRecords } from '../../dev/records/recordSet';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { applyTemplateUpdate, findTemplateUpdate, importTemplate } from './templateImport';
import { loadTemplateDefinition, updateTemplate } from './templates';

const { t } = i18n;
const height = toDefinition(buildAttribute({ key: 'height', type: 'number', unit: 'm' }));
const habitat = toDefinition(buildAttribute({ key: 'habitat' }));
const file = { id: TEMPLATE_ID, name: 'Trees', version: 2, attributes: [height] };
const newerFile = { ...file, version: 5 };

/** Returns a database with `file` imported and one recorded height. */
async function createDatabaseWithImport(): Promise<Database> {
  const database = await createTestDatabase();
  await importTemplate(database, file, t);
  await insertRecords(database, {
    excursions: [buildExcursion()],
    finds: [buildFind({ templateId: file.id, values: { [height.id]: 12 } })],
  });
  return database;
}

describe('importTemplate', () => {
  it('numbers repeated imports and leaves the first its attributes', async () => {
    const database = await createDatabaseWithImport();

    await importTemplate(database, file, t);
    await importTemplate(database, file, t);

    const names = (await listTemplates(database)).map(({ name }) => name);
    expect(names).toEqual(['Basic find', 'Trees', 'Trees (2)', 'Trees (3)']);
    expect(await loadTemplateDefinition(database, file.id)).toEqual(file);
  });

  it('adds a shared built-in template as an ordinary copy', async () => {
    const database = await createTestDatabase();

    const copy = await importTemplate(
      database,
      { ...file, id: BASIC_TEMPLATE_ID, name: 'Basic find' },
      t,
    );

    expect(copy).toMatchObject({ name: 'Basic find (2)', builtIn: false });
    expect(await listTemplateAttributes(database, BASIC_TEMPLATE_ID)).toEqual([]);
  });

  it('does not take an attribute ID from another template', async () => {
    const existingAttribute = buildAttribute({ id: height.id });
    const database = await createTestDatabase({ attributes: [existingAttribute] });

    await importTemplate(database, file, t);

    expect(await listTemplateAttributes(database, BASIC_TEMPLATE_ID)).toEqual([existingAttribute]);
    expect(await listTemplateAttributes(database, file.id)).toMatchObject([{ key: 'height' }]);
  });
});

describe('findTemplateUpdate', () => {
  it('offers a newer version of an unedited import', async () => {
    const update = await findTemplateUpdate(await createDatabaseWithImport(), newerFile);

    expect(update).toMatchObject({ template: { version: 2 }, conflictingAttribute: null });
  });

  it.each([1, 2])('offers nothing for version %i', async (version) => {
    expect(
      await findTemplateUpdate(await createDatabaseWithImport(), { ...file, version }),
    ).toBeNull();
  });

  it('offers nothing after a local edit', async () => {
    const database = await createDatabaseWithImport();
    await updateTemplate(database, file.id, { name: 'My trees' });

    expect(await findTemplateUpdate(database, newerFile)).toBeNull();
  });

  it('offers nothing for a template that was created locally', async () => {
    const database = await createTestDatabase({ templates: [buildTemplate()] });

    expect(await findTemplateUpdate(database, newerFile)).toBeNull();
  });

  it('reports a changed unit of an attribute with values', async () => {
    const attributes = [{ ...height, unit: 'cm' }];

    const update = await findTemplateUpdate(await createDatabaseWithImport(), {
      ...newerFile,
      attributes,
    });

    expect(update?.conflictingAttribute).toMatchObject({ key: 'height', unit: 'm' });
  });
});

describe('applyTemplateUpdate', () => {
  it('keeps an attribute that the file dropped as a deleted one', async () => {
    const database = await createDatabaseWithImport();

    await applyTemplateUpdate(database, { ...newerFile, attributes: [habitat] }, t);

    expect(await loadTemplateDefinition(database, file.id)).toEqual({
      ...newerFile,
      attributes: [habitat],
    });
    expect(await listTemplateAttributes(database, file.id)).toHaveLength(2);
  });

  it('matches an attribute with an unknown ID by its key', async () => {
    const database = await createDatabaseWithImport();

    await applyTemplateUpdate(
      database,
      { ...newerFile, attributes: [{ ...height, id: createId(), max: 60 }] },
      t,
    );

    expect(await listTemplateAttributes(database, file.id)).toMatchObject([
      { id: height.id, max: 60 },
    ]);
  });

  it('changes nothing if the file changes the type of an attribute with values', async () => {
    const database = await createDatabaseWithImport();

    const update = applyTemplateUpdate(
      database,
      { ...newerFile, attributes: [{ ...height, type: 'integer' }] },
      t,
    );

    await expect(update).rejects.toThrow('attributeInUse');
    expect(await loadTemplateDefinition(database, file.id)).toEqual(file);
  });
});
