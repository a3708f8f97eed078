import {formatList, getInitials, matchesSearch} from './textFormat';

test.each([
  ['Marco Ortiz', 'MO'],
  ['Cedar & Stone Installations', 'CS'],
  [' élodie ', 'É'],
  ['🔧 Repairs', '🔧R'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Ben', 'Cy'], 'Ana, Ben and Cy'],
])('formatList(%j) is %s', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test('search ignores case and accents', () => {
  expect(matchesSearch('Tomás Aguilar', 'TOMAS')).toBe(true);
});
