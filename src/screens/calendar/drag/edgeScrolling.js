const EDGE_SIZE = 40;
const STEP = 7;

/**
 * Returns the next scroll offset while `position` is near an edge of the
 * viewport from `start` to `end`, and otherwise undefined.
 */
export const getEdgeOffset = ({position, start, end, offset}) => {
  if (position < start + EDGE_SIZE) {
    return Math.max(0, offset - STEP);
  }
  const isNearEnd = position > end - EDGE_SIZE && position <= end;
  return isNearEnd ? offset + STEP : undefined;
};
