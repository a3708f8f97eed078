import {useMemo} from 'react';
import {isWeekend} from '~domain/assignmentWindows';
import {buildSpans} from '~domain/calendarLayout';
import {sizes} from '~theme';
import {GRID_LINE_HEIGHT} from '../components/GridText';
import useGridScale from '../useGridScale';

export const CELL_PADDING = 3;

// A touch target and its grid line.
const HEADER_HEIGHT = sizes.touchTarget + 1;
const BLOCK_PADDING = 10;
// Below this, as on an upright tablet, a block takes four lines instead of three, and a name has no avatar.
const MIN_WIDE_DAY_WIDTH = 115;
const MIN_ROW_HEIGHT = 88;
const NAME_COLUMN_SHARE = 0.17;
const MIN_NAME_COLUMN_WIDTH = 108;
const EMPTY_WEEKEND_WIDTH = sizes.touchTarget + 1;
// Leaves a strip of a full cell to tap for another assignment.
const SPARE_HEIGHT = 8;

const countItems = day => day.blocks.length + (day.timeOff ? 1 : 0);

/** Returns the spans of the board's days and rows. A weekend day is narrow while empty. */
const useWeekLayout = (rows, dates, boardWidth) => {
  const scale = useGridScale();

  return useMemo(() => {
    const nameWidth = Math.max(
      MIN_NAME_COLUMN_WIDTH,
      boardWidth * NAME_COLUMN_SHARE,
    );
    const narrowFlags = dates.map(
      (date, index) =>
        isWeekend(date) && rows.every(row => countItems(row.days[index]) === 0),
    );
    const narrowCount = narrowFlags.filter(Boolean).length;
    const dayWidth =
      (boardWidth - nameWidth - narrowCount * EMPTY_WEEKEND_WIDTH) /
      (dates.length - narrowCount);
    const isCompact = dayWidth < MIN_WIDE_DAY_WIDTH * scale;
    const lineCount = isCompact ? 4 : 3;
    const blockHeight = lineCount * GRID_LINE_HEIGHT * scale + BLOCK_PADDING;
    const getRowHeight = ({days}) =>
      Math.max(
        MIN_ROW_HEIGHT * scale,
        Math.max(...days.map(countItems)) * (blockHeight + CELL_PADDING) +
          SPARE_HEIGHT,
      );
    return {
      nameWidth,
      narrowFlags,
      isCompact,
      lineCount,
      blockHeight,
      headerHeight: HEADER_HEIGHT * scale,
      daySpans: buildSpans(
        narrowFlags.map(isNarrow =>
          isNarrow ? EMPTY_WEEKEND_WIDTH : dayWidth,
        ),
      ),
      rowSpans: buildSpans(rows.map(getRowHeight)),
    };
  }, [rows, dates, boardWidth, scale]);
};

export default useWeekLayout;
