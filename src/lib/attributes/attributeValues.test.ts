import { buildAttribute } from '../../../dev/records/builders';
import type { Attribute } from '../entities';
import {
  type AttributeInput,
  NEW_FIND_CONTEXT,
  toAttributeValues,
  validateInput,
} from './attributeValues';

const height = buildAttribute({ id: 'height', type: 'number', min: -1, max: 50 });
const eggCount = buildAttribute({ type: 'integer' });
const sex = buildAttribute({ type: 'choice', options: ['male', 'female'] });
const isRinged = buildAttribute({ type: 'boolean', required: true });
const hatchDate = buildAttribute({ type: 'date' });
const habitat = buildAttribute({ type: 'text', required: true });

describe('toAttributeValues', () => {
  it.each([
    ['1,5', { height: 1.5 }],
    ['1.5', { height: 1.5 }],
    ['-0,5', { height: -0.5 }],
    ['0', { height: 0 }],
    [' ', {}],
  ])('converts the number input %j', (input, expected) => {
    expect(toAttributeValues([height], { height: input }, null)).toEqual(expected);
  });

  it('keeps the saved value of a hidden attribute', () => {
    expect(toAttributeValues([], { height: '7x' }, { height: 3 })).toEqual({ height: 3 });
  });
});

describe('validateInput', () => {
  it.each<[AttributeInput, string, Attribute]>([
    ['1,5x', 'notNumber', height],
    ['-', 'notNumber', height],
    ['50,1', 'outOfRange', height],
    ['-1.1', 'outOfRange', height],
    ['2,5', 'notInteger', eggCount],
    ['1.000', 'notInteger', eggCount],
    ['9007199254740993', 'notInteger', eggCount],
    ['juvenile', 'unknownOption', sex],
    [undefined, 'required', isRinged],
    ['  ', 'required', habitat],
    ['2027-02-30', 'invalid', hatchDate],
  ])('rejects %j as %s', (input, expectedCode, attribute) => {
    expect(validateInput(attribute, input, NEW_FIND_CONTEXT)?.code).toBe(expectedCode);
  });

  it.each<[AttributeInput, Attribute]>([
    ['50', height],
    ['-1', height],
    [undefined, height],
    ['-3', eggCount],
    ['female', sex],
    [undefined, sex],
    [false, isRinged],
    ['2028-02-29', hatchDate],
    [undefined, hatchDate],
  ])('accepts %j', (input, attribute) => {
    expect(validateInput(attribute, input, NEW_FIND_CONTEXT)).toBeNull();
  });

  it('needs no required value for an absence', () => {
    const context = { ...NEW_FIND_CONTEXT, isAbsence: true };

    expect(validateInput(habitat, undefined, context)).toBeNull();
  });

  it('accepts an unchanged value outside a narrowed range', () => {
    const context = { ...NEW_FIND_CONTEXT, savedValues: { height: 75 } };

    expect(validateInput(height, 75, context)).toBeNull();
  });

  it('applies a narrowed range to a changed value', () => {
    const context = { ...NEW_FIND_CONTEXT, savedValues: { height: 75 } };

    expect(validateInput(height, '74', context)?.code).toBe('outOfRange');
  });
});
