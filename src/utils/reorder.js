export const moveItem = (items, fromIndex, toIndex) => {
  const reordered = items.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, items[fromIndex]);
  return reordered;
};

/** Returns the index that row `fromIndex` takes when dragged by `offset`: it passes a row at that row's middle. */
export const findDropIndex = (heights, fromIndex, offset) => {
  'worklet';
  const step = offset < 0 ? -1 : 1;
  let distance = Math.abs(offset);
  let index = fromIndex;
  while (distance > (heights[index + step] ?? Infinity) / 2) {
    index += step;
    distance -= heights[index];
  }
  return index;
};

/** Returns the direction in which row `index` makes room for the dragged row: -1, 0 or 1. */
export const getRowShift = (index, fromIndex, toIndex) => {
  'worklet';
  if (index > fromIndex && index <= toIndex) {
    return -1;
  }
  return index < fromIndex && index >= toIndex ? 1 : 0;
};
