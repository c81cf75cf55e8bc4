import { parseDecimal, toggleSign } from './numberInput';

test.each(['-23.13', '-23,13', ' −23.13 ', '- 23.13', '－２３．１３'])('%j is −23.13', text => {
  expect(parseDecimal(text)).toBe(-23.13);
});

test.each([
  ['+5', 5],
  ['5.', 5],
  [',5', 0.5],
])('the short form %j is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['1e2', '0x10', '12abc', '', ' ', '-', '1,2.3', '1 2', 'Infinity'])(
  '%j is not a number',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each([
  ['5', '-5'],
  ['+5', '-5'],
  ['−5', '5'],
  ['', '-'],
])('toggling the sign of %j gives %j', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
