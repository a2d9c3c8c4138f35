import path from 'node:path';
import fc from 'fast-check';
import { i18n } from '~/i18n';
import { toDefinition } from '~/lib/attributes/attributeDefinition';
import { ATTRIBUTE_TYPES } from '~/lib/entities';
import { createId } from '~/lib/ids';
import { buildTemplate, TEMPLATE_ID } from '../../dev/records/builders';
import { createTestStorage } from '../../dev/testing/testStorage';
import { writeFileBytes } from './fileStreams';
import { readPickedTemplate, writeTemplateFile } from './templateFiles';
import { importTemplate } from './templateImport';
import { createTemplate, deleteTemplate, loadTemplateDefinition } from './templates';

const { t } = i18n;

const textArbitrary = fc
  .string({
    unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...'"\'\\/<&, 1')),
    maxLength: 6,
  })
  .map((text) => text.trim())
  .filter(Boolean);

const attributeArbitrary = fc.constantFrom(...ATTRIBUTE_TYPES).chain((type) => {
  const magnitude =
    type === 'integer'
      ? fc.integer({ min: 1 })
      : fc.double({ min: Number.MIN_VALUE, max: Number.MAX_VALUE, noNaN: true });
  return fc.record({
    type: fc.constant(type),
    label: textArbitrary,
    key: fc.string({ unit: fc.constantFrom(...'abz019_'), minLength: 1 }),
    required: fc.boolean(),
    options: fc.uniqueArray(textArbitrary, { minLength: 1 }),
    unit: fc.option(textArbitrary),
    min: fc.option(magnitude.map((value) => -value)),
    max: fc.option(magnitude),
  });
});

const attributesArbitrary = fc
  .uniqueArray(attributeArbitrary, { selector: ({ key }) => key })
  .map((attributes) =>
    attributes.map((attribute) => toDefinition({ ...attribute, id: createId() })),
  );

it('reproduces any valid template on a second device', async () => {
  const sender = await createTestStorage();
  const receiver = await createTestStorage();

  const property = fc.asyncProperty(
    textArbitrary,
    attributesArbitrary,
    async (name, attributes) => {
      const { id } = await createTemplate(sender.database, { name, attributes });

      const uri = await writeTemplateFile(sender, id, t);
      await importTemplate(receiver.database, await readPickedTemplate(receiver.files, uri), t);

      expect(await loadTemplateDefinition(receiver.database, id)).toEqual({
        id,
        name,
        version: 1,
        attributes,
      });
      await deleteTemplate(receiver.database, id);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});

it('derives a plain file name from any template name', async () => {
  const storage = await createTestStorage({
    templates: [buildTemplate({ name: '../Vögel <Nord>', version: 3 })],
  });

  expect(path.basename(await writeTemplateFile(storage, TEMPLATE_ID, t))).toBe(
    'voegel_nord_v3.json',
  );
});

it('rejects an oversized picked file and deletes the copy', async () => {
  const { files } = await createTestStorage();
  const uri = files.getCacheUri('picked');
  await writeFileBytes(files, uri, new Uint8Array(2_000_000));

  await expect(readPickedTemplate(files, uri)).rejects.toThrow('tooLarge');
  expect(await files.getByteCount(uri)).toBeNull();
});
