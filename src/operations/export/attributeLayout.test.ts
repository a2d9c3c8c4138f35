import de from '~/i18n/locales/de.json';
import type { Attribute, AttributeValues } from '~/lib/entities';
import { buildAttribute, buildFind } from '../../../dev/records/builders';
import { exportRecords } from '../../../dev/testing/exportRecords';

/** Exports one find per entry of `valuesPerFind`, with the IDs `find-0`, `find-1` and so on. */
function exportValues(attributes: Partial<Attribute>[], valuesPerFind: AttributeValues[]) {
  return exportRecords({
    attributes: attributes.map((attribute, order) => buildAttribute({ order, ...attribute })),
    finds: valuesPerFind.map((values, index) => buildFind({ id: `find-${index}`, values })),
  });
}

it('has columns for current attributes, then for deleted and find-only ones with values', async () => {
  const archive = await exportValues(
    [
      { id: 'a', key: 'deleted', deletedAt: 1 },
      { id: 'b', key: 'deleted_unanswered', deletedAt: 1 },
      { id: 'c', key: 'unanswered', label: 'Height', type: 'number', unit: 'cm' },
      { id: 'd', key: 'own', type: 'boolean', findId: 'find-0' },
    ],
    [{ a: 'kept', d: false }],
  );

  expect(archive.readTable('attributes.csv')).toMatchObject([
    { column: 'unanswered', label: 'Height', type: 'number', unit: 'cm' },
    { column: 'own' },
    { column: 'deleted' },
  ]);
  expect(archive.readTable('finds.csv')).toMatchObject([
    { unanswered: '', deleted: 'kept', own: 'false' },
  ]);
  expect(archive.readTable('occurrence.csv')).toMatchObject([
    { dynamicProperties: '{"own":false,"deleted":"kept"}' },
  ]);
});

it('shares a column between a find-only attribute and an equal template attribute', async () => {
  const archive = await exportValues(
    [{ id: 'a', findId: 'find-0' }, { id: 'b' }],
    [{ a: 'bog' }, { b: 'fen' }],
  );

  expect(archive.readTable('attributes.csv')).toHaveLength(1);
  expect(archive.readTable('finds.csv')).toMatchObject([{ habitat: 'bog' }, { habitat: 'fen' }]);
});

it('suffixes an equal key with another unit, and skips a suffix that is a key', async () => {
  const archive = await exportValues(
    [
      { id: 'a', key: 'height', type: 'number', unit: 'm' },
      { id: 'b', key: 'height', type: 'number', unit: 'cm', findId: 'find-1' },
      { id: 'c', key: 'height_2', findId: 'find-1' },
    ],
    [{ a: 2 }, { b: 30, c: 'tall' }],
  );

  expect(archive.readTable('finds.csv')).toMatchObject([
    { height: '2', height_2: '', height_3: '' },
    { height: '', height_2: 'tall', height_3: '30' },
  ]);
});

it('keeps both values if one find answers two attributes of one column differently', async () => {
  const archive = await exportValues(
    [{ id: 'hidden', deletedAt: 1 }, { id: 'visible' }],
    [{ hidden: 'bog', visible: 'fen' }, { hidden: 'bog', visible: 'bog' }, { hidden: 'heath' }],
  );

  expect(archive.readTable('finds.csv')).toMatchObject([
    { habitat: 'fen', habitat_2: 'bog' },
    { habitat: 'bog', habitat_2: '' },
    { habitat: 'heath', habitat_2: '' },
  ]);
});

it('fills the Darwin Core term sex from any attribute with that key', async () => {
  const archive = await exportValues(
    [
      { id: 'a', key: 'sex', type: 'choice' },
      { id: 'b', key: 'sex', type: 'text', deletedAt: 1 },
    ],
    [{ a: 'male' }, { b: 'female' }],
  );

  expect(archive.readTable('occurrence.csv')).toMatchObject([
    { sex: 'male', dynamicProperties: '' },
    { sex: 'female', dynamicProperties: '' },
  ]);
});

it('translates the options of the German sex preset for Darwin Core, and no other value', async () => {
  const values = [...de.attributePresets.options.sex, 'Paar'];

  const archive = await exportValues(
    [{ id: 'a', key: 'sex' }],
    values.map((a) => ({ a })),
  );

  const actualValues = archive.readTable('occurrence.csv').map(({ sex }) => sex);
  expect(actualValues).toEqual(['male', 'female', 'unknown', 'Paar']);
});

it('renames the KML data that GDAL would read into another field', async () => {
  const keys = ['name', 'name_', 'description', 'visibility', 'findid', 'nickname'];

  const archive = await exportValues(
    keys.map((key) => ({ id: key, key })),
    [Object.fromEntries(keys.map((key) => [key, key]))],
  );

  expect(archive.readPlacemarks()[0]?.ExtendedData.Data.slice(-keys.length)).toEqual([
    { name: 'name_', value: 'name' },
    { name: 'name__', value: 'name_' },
    { name: 'description_', value: 'description' },
    { name: 'visibility_', value: 'visibility' },
    { name: 'findid_', value: 'findid' },
    { name: 'nickname', value: 'nickname' },
  ]);
});
