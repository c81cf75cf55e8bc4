import { buildGearItem } from '../../test/builders';
import { createGearFormSchema, getEmptyFormValues, getItemFormValues } from './gearForm';

const VALID_VALUES = { ...getEmptyFormValues(), name: 'Jacket', minimum: '5', maximum: '20' };

function parseForm(overrides, tempUnit = 'C') {
  return createGearFormSchema({ tempUnit }).safeParse({ ...VALID_VALUES, ...overrides });
}

function getErrorCodes(overrides, tempUnit) {
  return parseForm(overrides, tempUnit).error?.flatten().fieldErrors;
}

test.each(['1e2', '0x10', '12abc', '-', ''])('the minimum %j is not a number', minimum => {
  expect(getErrorCodes({ minimum })).toEqual({ minimum: ['notANumber'] });
});

test.each([
  ['C', '-30', '45'],
  ['F', '-22', '113'],
])('the limits in °%s, %s and %s, are valid', (tempUnit, minimum, maximum) => {
  expect(parseForm({ minimum, maximum }, tempUnit).data).toMatchObject({ minC: -30, maxC: 45 });
});

test.each([
  ['C', '-30.1', '45.1'],
  ['F', '-22.1', '113.1'],
])('in °%s, %s and %s are out of range', (tempUnit, minimum, maximum) => {
  expect(getErrorCodes({ minimum, maximum }, tempUnit)).toEqual({
    minimum: ['outOfRange'],
    maximum: ['outOfRange'],
  });
});

test('the maximum must be above the minimum', () => {
  expect(getErrorCodes({ minimum: '20' })).toEqual({ maximum: ['notAboveMinimum'] });
});

test('a minimum above the limit does not mark the maximum as invalid', () => {
  expect(getErrorCodes({ minimum: '99' })).toEqual({ minimum: ['outOfRange'] });
});

test('a blank name does not hide a reversed range', () => {
  expect(getErrorCodes({ name: '  ', minimum: '30' })).toEqual({
    name: ['required'],
    maximum: ['notAboveMinimum'],
  });
});

test('a liner extends the range by at most 15 °C', () => {
  expect(getErrorCodes({ hasLiner: true, linerExtension: '16' })).toEqual({
    linerExtension: ['outOfRange'],
  });
});

test('the fields of a switched-off liner are cleared instead of validated', () => {
  const { data } = parseForm({ hasLiner: false, linerName: 'Quilt', linerExtension: 'abc' });

  expect(data).toMatchObject({ hasLiner: false, linerName: '', linerExtendC: 0 });
});

test('an emoji counts as one character of a name', () => {
  expect(parseForm({ name: '🧥'.repeat(60) }).success).toBe(true);
});

test.each(['C', 'F'])('untouched fields in °%s keep their stored values', tempUnit => {
  const storedItem = buildGearItem({ minC: 7.23, maxC: 20.01, hasLiner: true, linerExtendC: 5.04 });
  const values = getItemFormValues(storedItem, { tempUnit, decimalSeparator: ',' });

  const fields = createGearFormSchema({ storedItem, tempUnit }).parse(values);

  expect(fields).toMatchObject({ minC: 7.23, maxC: 20.01, linerExtendC: 5.04 });
});
