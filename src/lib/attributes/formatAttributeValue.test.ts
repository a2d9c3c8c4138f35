import { i18n } from '~/i18n';
import { buildAttribute } from '../../../dev/records/builders';
import type { Attribute, AttributeValue } from '../entities';
import { formatStandaloneValue } from './formatAttributeValue';

it.each<[AttributeValue, string, Partial<Attribute>]>([
  ['+', 'Cover: +', { label: 'Cover', type: 'choice' }],
  [120, 'Eggs: 120', { label: 'Eggs', type: 'integer' }],
  [false, 'Ringed: no', { label: 'Ringed', type: 'boolean' }],
  [1.5, '1.5\u00a0m', { type: 'number', unit: 'm' }],
  ['male', 'male', { type: 'choice' }],
])('formats the standalone value %j as %j', (value, expected, fields) => {
  expect(formatStandaloneValue(buildAttribute(fields), value, 'en', i18n.t)).toBe(expected);
});
