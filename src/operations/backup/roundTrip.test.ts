import fc from 'fast-check';
import {
  type Attribute,
  ATTRIBUTE_TYPES,
  type AttributeValues,
  BASIC_TEMPLATE_ID,
  ORGANISM_GROUPS,
} from '~/lib/entities';
import * as builders from '../../../dev/records/builders';
import type { RecordSet } from '../../../dev/records/recordSet';
import {
  createStorageWithFiles,
  readStorageContents,
  writeBackupFile,
} from '../../../dev/testing/testBackups';
import { restoreBackup } from './restoreBackup';

const id = fc.noBias(fc.uuid({ version: 4 }));
const text = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 12 }),
  fc.constantFrom('a "b", c\nd\\', "'; DROP TABLE finds; --", '\u2028\r\n\t', '5'),
);
const timestamp = fc.integer({ min: 1, max: 4_000_000_000_000 });
const utcOffsetMinutes = fc.integer({ min: -720, max: 840 });

function generateNumber(maxMagnitude: number) {
  // Adding 0 turns -0 into 0.
  return fc
    .double({ min: -maxMagnitude, max: maxMagnitude, noNaN: true })
    .map((value) => value + 0);
}

function generateList<Entity extends { id: string }>(
  buildEntity: (overrides: Partial<Entity>) => Entity,
  fields: { [Name in keyof Entity]?: fc.Arbitrary<Entity[Name]> },
) {
  const overrides = fc.record<object>({ id, updatedAt: timestamp, ...fields });
  return fc.array(overrides.map(buildEntity), { minLength: 1, maxLength: 4 });
}

function pickId(records: { id: string }[]) {
  return fc.constantFrom(...records.map((record) => record.id));
}

function generateValues(attributes: Attribute[]) {
  const valuesByType = {
    text,
    choice: text,
    number: generateNumber(1e21),
    integer: fc.maxSafeInteger(),
    boolean: fc.boolean(),
    date: fc.constantFrom('2027-05-15', '2028-02-29'),
  };
  const fields = attributes.map((attribute) => [attribute.id, valuesByType[attribute.type]]);
  return fc.record(Object.fromEntries(fields), {
    requiredKeys: [],
  }) as fc.Arbitrary<AttributeValues>;
}

const coordinates = { lat: generateNumber(90), lon: generateNumber(180) };

const recordSet = fc.gen().map((generate): RecordSet => {
  const draw = <Value>(arbitrary: fc.Arbitrary<Value>) => generate(() => arbitrary);
  const deletedAt = fc.option(timestamp);
  const templates = draw(generateList(builders.buildTemplate, { name: text, deletedAt }));
  const templateId = pickId([...templates, { id: BASIC_TEMPLATE_ID }]);
  const sites = draw(generateList(builders.buildSite, { name: text, notes: text, ...coordinates }));
  const excursions = draw(
    generateList(builders.buildExcursion, {
      name: text,
      observers: text,
      templateId,
      siteId: fc.option(pickId(sites)),
      startedAt: timestamp,
      endedAt: timestamp,
    }),
  );
  const excursionId = pickId(excursions);
  const attributeFields = {
    label: text,
    key: id.map((uuid) => uuid.replaceAll('-', '_')),
    type: fc.constantFrom(...ATTRIBUTE_TYPES),
    required: fc.boolean(),
    options: fc.array(text, { maxLength: 3 }),
    unit: fc.option(text),
    min: fc.option(generateNumber(1e21)),
    deletedAt,
  };
  const attributes = draw(
    generateList(builders.buildAttribute, { ...attributeFields, templateId }),
  );
  const findFields = {
    excursionId,
    templateId,
    scientificName: text,
    taxonId: fc.option(text),
    organismGroup: fc.option(fc.constantFrom(...ORGANISM_GROUPS)),
    observedAt: timestamp,
    utcOffsetMinutes,
    count: fc.option(fc.nat()),
    values: generateValues(attributes),
    notes: text,
  };
  const noPosition = { lat: fc.constant(null), lon: fc.constant(null) };
  const finds = [
    ...draw(generateList(builders.buildFind, { ...findFields, ...coordinates })),
    ...draw(generateList(builders.buildFind, { ...findFields, ...noPosition })),
  ];
  const findId = fc.option(pickId(finds));
  const series = [
    ...draw(generateList(builders.buildSeries, { name: text, excursionId, findId })),
    ...draw(generateList(builders.buildSeries, { unit: text, siteId: pickId(sites) })),
  ];
  return {
    templates,
    sites,
    excursions,
    finds,
    attributes: [
      ...attributes,
      ...draw(generateList(builders.buildAttribute, { ...attributeFields, findId: pickId(finds) })),
    ],
    photos: draw(generateList(builders.buildPhoto, { excursionId, findId, ...coordinates })),
    series,
    measurements: draw(
      generateList(builders.buildMeasurement, {
        seriesId: pickId(series),
        at: timestamp,
        utcOffsetMinutes,
        value: generateNumber(1e21),
        note: text,
      }),
    ),
  };
});

it('gives the data of the source after restoring once and after restoring twice', async () => {
  await fc.assert(
    fc.asyncProperty(recordSet, async (records) => {
      const source = await createStorageWithFiles(records);
      const target = await createStorageWithFiles();
      const expectedContents = await readStorageContents(source);
      const uri = await writeBackupFile(source);

      await restoreBackup(target, uri);
      expect(await readStorageContents(target)).toEqual(expectedContents);

      await restoreBackup(target, uri);
      expect(await readStorageContents(target)).toEqual(expectedContents);
    }),
    { seed: 7, numRuns: 15, endOnFailure: true },
  );
});
