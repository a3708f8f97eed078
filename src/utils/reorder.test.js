import {findDropIndex, getRowShift} from './reorder';

const HEIGHTS = [60, 100, 60];

test.each([
  [0, 49, 0],
  [0, 51, 1],
  [0, 131, 2],
  [0, 9000, 2],
  [2, -51, 1],
  [1, -9000, 0],
])('row %i dragged by %i drops at %i', (fromIndex, offset, expected) => {
  expect(findDropIndex(HEIGHTS, fromIndex, offset)).toBe(expected);
});

test.each([
  [0, 2, [0, -1, -1, 0]],
  [3, 1, [0, 1, 1, 0]],
])(
  'a drag from %i to %i shifts the rows by %j',
  (fromIndex, toIndex, expected) => {
    expect(
      [0, 1, 2, 3].map(index => getRowShift(index, fromIndex, toIndex)),
    ).toEqual(expected);
  },
);
