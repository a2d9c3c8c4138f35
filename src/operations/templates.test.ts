import { listTemplateAttributes } from '~/db/attributes';
import { getTemplate, listTemplates } from '~/db/templates';
import { i18n } from '~/i18n';
import { type AttributeDefinition, toDefinition } from '~/lib/attributes/attributeDefinition';
import { BASIC_TEMPLATE_ID } from '~/lib/entities';
import { createId } from '~/lib/ids';
import {
  buildAttribute,
  buildExcursion,
  buildFind,
  buildTemplate,
  TEMPLATE_ID,
} from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import {
  deleteTemplate,
  duplicateTemplate,
  loadTemplateDefinition,
  updateTemplate,
} from './templates';

const templateId = TEMPLATE_ID;
const height = buildAttribute({ templateId, key: 'height', type: 'number', unit: 'm' });
const habitat = buildAttribute({ templateId, key: 'habitat', order: 1 });
const unusedTemplate = { templates: [buildTemplate()], attributes: [height, habitat] };
const usedTemplate = {
  ...unusedTemplate,
  excursions: [buildExcursion()],
  finds: [buildFind({ templateId, values: { [height.id]: 0 } })],
};

describe('updateTemplate', () => {
  it('raises the version once for several changes', async () => {
    const database = await createTestDatabase(usedTemplate);

    await updateTemplate(database, templateId, {
      name: 'Birds',
      attributes: [habitat, { ...height, label: 'Perch' }],
    });

    expect(await loadTemplateDefinition(database, templateId)).toMatchObject({
      name: 'Birds',
      version: 2,
      attributes: [{ key: 'habitat' }, { key: 'height', label: 'Perch' }],
    });
  });

  it('keeps the version if nothing changed', async () => {
    const database = await createTestDatabase(usedTemplate);

    await updateTemplate(database, templateId, { attributes: [height, habitat].map(toDefinition) });

    expect((await getTemplate(database, templateId))?.version).toBe(1);
  });

  it('marks a removed attribute as deleted and leaves the other row unchanged', async () => {
    const database = await createTestDatabase(usedTemplate);

    await updateTemplate(database, templateId, { attributes: [height] });

    expect(await listTemplateAttributes(database, templateId)).toMatchObject([
      height,
      { key: 'habitat', deletedAt: expect.any(Number) },
    ]);
  });

  it.each<[string, Partial<AttributeDefinition>]>([
    ['another key', { key: 'altitude' }],
    ['another type', { type: 'integer' }],
    ['another unit', { unit: 'cm' }],
    ['a replacement under the same key', { id: createId() }],
  ])('refuses %s once a value exists', async (_description, changes) => {
    const database = await createTestDatabase(usedTemplate);

    const update = updateTemplate(database, templateId, {
      attributes: [{ ...height, ...changes }],
    });

    await expect(update).rejects.toThrow('attributeInUse');
  });

  it('swaps the keys of two attributes without values', async () => {
    const database = await createTestDatabase(unusedTemplate);

    await updateTemplate(database, templateId, {
      attributes: [
        { ...height, key: 'habitat' },
        { ...habitat, key: 'height' },
      ],
    });

    const { attributes } = await loadTemplateDefinition(database, templateId);
    expect(attributes.map(({ key }) => key)).toEqual(['habitat', 'height']);
  });
});

describe('duplicateTemplate', () => {
  it('copies the attributes and leaves the original unchanged', async () => {
    const database = await createTestDatabase(usedTemplate);

    const copy = await duplicateTemplate(database, templateId, i18n.t);

    expect(await loadTemplateDefinition(database, copy.id)).toMatchObject({
      name: 'Breeding birds (2)',
      attributes: [{ key: 'height' }, { key: 'habitat' }],
    });
    expect(await listTemplateAttributes(database, templateId)).toEqual([height, habitat]);
  });
});

describe('deleteTemplate', () => {
  it('hides a template in use and keeps its attributes', async () => {
    const database = await createTestDatabase(usedTemplate);

    await deleteTemplate(database, templateId);

    expect(await listTemplates(database)).toMatchObject([{ name: 'Basic find' }]);
    expect(await listTemplateAttributes(database, templateId)).toEqual([height, habitat]);
  });

  it('removes an unused template', async () => {
    const database = await createTestDatabase(unusedTemplate);

    await deleteTemplate(database, templateId);

    expect(await getTemplate(database, templateId)).toBeNull();
  });

  it('refuses the built-in template', async () => {
    const database = await createTestDatabase();

    await expect(deleteTemplate(database, BASIC_TEMPLATE_ID)).rejects.toThrow('built in');
  });
});
