import { i18n } from '~/i18n';
import { createId } from '../ids';
import { type AttributeDraft, EMPTY_ATTRIBUTE_DRAFT, parseAttributeDraft } from './attributeDraft';
import { listAttributePresets } from './attributePresets';

function parseDraft(overrides: Partial<AttributeDraft>) {
  const draft = { ...EMPTY_ATTRIBUTE_DRAFT, label: 'Height', key: 'height', ...overrides };
  return parseAttributeDraft(createId(), draft, ['habitat']);
}

it('reads one option per line and skips blank lines', () => {
  const { attribute } = parseDraft({ type: 'choice', options: ' wet, muddy \r\n\ndry\n' });

  expect(attribute.options).toEqual(['wet, muddy', 'dry']);
});

it('reads negative bounds with a decimal comma', () => {
  const { attribute, violations } = parseDraft({ type: 'number', min: '-0,5', max: '0' });

  expect([attribute.min, attribute.max, violations]).toEqual([-0.5, 0, []]);
});

it('drops what was typed for another type', () => {
  const result = parseDraft({ type: 'date', options: 'a', unit: 'm', min: 'x' });

  expect(result).toMatchObject({
    attribute: { options: [], unit: null, min: null },
    violations: [],
  });
});

it.each<[Partial<AttributeDraft>, string, string]>([
  [{ label: ' ' }, 'label', 'required'],
  [{ key: '' }, 'key', 'required'],
  [{ key: 'Höhe' }, 'key', 'keyFormat'],
  [{ key: 'habitat' }, 'key', 'duplicateKey'],
  [{ type: 'choice' }, 'options', 'noOptions'],
  [{ type: 'choice', options: 'a\na' }, 'options', 'duplicateOption'],
  [{ type: 'number', min: '1x' }, 'min', 'notNumber'],
  [{ type: 'integer', max: '1,5' }, 'max', 'notInteger'],
  [{ type: 'number', min: '0', max: '-1' }, 'max', 'reversedRange'],
])('rejects %j at %s as %s', (overrides, path, code) => {
  expect(parseDraft(overrides).violations).toMatchObject([{ path, code }]);
});

it.each(['en', 'de'])('has six valid presets in %s', (language) => {
  const presets = listAttributePresets(i18n.getFixedT(language));

  const validPresets = presets.filter((preset) => parseDraft(preset).violations.length === 0);

  expect(validPresets.map(({ key }) => key)).toEqual([
    'sex',
    'life_stage',
    'breeding_code',
    'cover',
    'layer',
    'voucher_number',
  ]);
});
