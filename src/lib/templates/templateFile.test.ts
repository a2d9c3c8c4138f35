import { i18n } from '~/i18n';
import { createId } from '../ids';
import { parseTemplateDefinition } from './templateDefinition';
import { describeTemplateError } from './templateError';
import { parseTemplateFile, serializeTemplateFile } from './templateFile';

const HEIGHT = { label: 'Höhe', key: 'hoehe', type: 'number' };

function buildJson(overrides: object = {}): string {
  return JSON.stringify({
    format: 'template/1',
    name: 'Trees',
    attributes: [HEIGHT],
    ...overrides,
  });
}

function buildAttributeJson(overrides: object): string {
  return buildJson({ attributes: [{ ...HEIGHT, ...overrides }] });
}

function buildTexts(count: number, length = 1): string[] {
  return Array.from({ length: count }, (_, index) => String(index).padStart(length, '0'));
}

function getRejectionMessage(content: string | Buffer): string | null {
  try {
    parseTemplateFile(Buffer.from(content));
    return null;
  } catch (error) {
    return describeTemplateError(error, i18n.t);
  }
}

it('fills in optional fields and ignores a byte order mark and unknown fields', () => {
  expect(parseTemplateFile(Buffer.from(`\ufeff${buildJson({ builtIn: true })}`))).toEqual({
    id: expect.any(String),
    name: 'Trees',
    version: 1,
    attributes: [
      {
        ...HEIGHT,
        id: expect.any(String),
        required: false,
        options: [],
        unit: null,
        min: null,
        max: null,
      },
    ],
  });
});

it('ignores unknown fields that are named like properties of Object', () => {
  const json = buildJson({ constructor: 1, attributes: [{ ...HEIGHT, toString: 1 }] });

  expect(getRejectionMessage(json)).toBeNull();
});

const sharedId = createId();

it.each([
  ['an empty file', '', 'damaged'],
  ['a truncated file', buildJson().slice(0, -9), 'damaged'],
  ['Windows-1252', Buffer.from(buildJson(), 'latin1'), 'UTF-8'],
  ['GeoJSON', '{"type":"FeatureCollection"}', 'not a Fundort template'],
  ['null', 'null', 'not a Fundort template'],
  ['a newer format', buildJson({ format: 'template/2' }), 'newer version of Fundort'],
  ['an oversized file', buildJson().padEnd(1_000_001), 'at most 1 MB'],
  ['a missing name', buildJson({ name: undefined }), '“name”: This field is required.'],
  ['a version as text', buildJson({ version: '2' }), '“version”: This value is not valid.'],
  ['a null attribute', buildJson({ attributes: [null] }), '“attributes[0]”'],
  [
    'an unknown type',
    buildAttributeJson({ type: 'colour' }),
    'Attribute 1 of the template has an error in “type”',
  ],
  ['an invalid key', buildAttributeJson({ key: 'Höhe' }), 'lowercase letters'],
  ['an invalid ID', buildAttributeJson({ id: 'constructor' }), '“id”'],
  ['a reversed range', buildAttributeJson({ min: 2, max: 1 }), 'below the minimum'],
  ['an infinite bound', buildAttributeJson({ max: 7 }).replace('7', '1e999'), '“max”'],
  ['a numeric option', buildAttributeJson({ type: 'choice', options: [1] }), '“options”'],
  [
    '501 options',
    buildAttributeJson({ type: 'choice', options: buildTexts(501) }),
    'at most 500 options',
  ],
  [
    '201 attributes',
    buildJson({ attributes: buildTexts(201).map((key) => ({ ...HEIGHT, key })) }),
    'at most 200 attributes',
  ],
  [
    'a repeated key',
    buildJson({ attributes: [HEIGHT, HEIGHT] }),
    'Attribute 2 of the template has an error in “key”',
  ],
  [
    'a repeated ID',
    buildJson({ attributes: ['a', 'b'].map((key) => ({ ...HEIGHT, key, id: sharedId })) }),
    'has this ID',
  ],
])('names the cause for %s', (_description, content, expectedText) => {
  expect(getRejectionMessage(content)).toContain(expectedText);
});

it('refuses to write a file that is too large to import', () => {
  const options = buildTexts(500, 200);
  const attributes = buildTexts(10).map((key) => ({ label: key, key, type: 'choice', options }));
  const definition = parseTemplateDefinition({ name: 'Trees', attributes });

  expect(() => serializeTemplateFile(definition)).toThrow('tooLarge');
});
