const EDGE_SIZE = 40;
const STEP = 7;

/**
 * The windowSize of a list with Draggables. It keeps two screens mounted on
 * each side, and a drag scrolls less far, since unmounting would end it.
 */
export const LIST_WINDOW_SIZE = 5;
const MAX_SCROLLED_SCREENS = 1.5;

/**
 * Returns the next scroll offset while `position` is near an edge of the
 * viewport from `start` to `end`, and otherwise undefined. It records in `drag`
 * where the `axis` first stood.
 */
export const getEdgeOffset = (drag, {axis, position, start, end, offset}) => {
  drag.firstOffsets[axis] ??= offset;
  const isNearStart = position < start + EDGE_SIZE;
  const isNearEnd = position > end - EDGE_SIZE && position <= end;
  const nextOffset = Math.max(0, offset + (isNearStart ? -STEP : STEP));
  const isWithinLimit =
    Math.abs(nextOffset - drag.firstOffsets[axis]) <
    MAX_SCROLLED_SCREENS * (end - start);
  return (isNearStart || isNearEnd) && isWithinLimit ? nextOffset : undefined;
};
