import {convertPercentToRate, parseDecimal} from './decimal';

test.each([
  ['1.5', '1.5'],
  ['1,5', '1.5'],
  [' ,5 ', '0.5'],
  ['007.', '7'],
  ['', null],
  ['1e9', null],
  ['1,234.50', null],
])('parseDecimal("%s") is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('a percentage becomes an exact rate', () => {
  expect(convertPercentToRate('8.875')).toBe('0.08875');
});
