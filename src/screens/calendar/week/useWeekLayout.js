import {useMemo} from 'react';
import {isWeekend} from '~domain/assignmentWindows';
import {buildSpans} from '~domain/calendarLayout';
import useGridScale from '../useGridScale';

export const CELL_PADDING = 5;

const HEADER_HEIGHT = 44;
const BLOCK_HEIGHT = 44;
const MIN_ROW_HEIGHT = 96;
const NAME_COLUMN_SHARE = 0.19;
const MIN_NAME_COLUMN_WIDTH = 150;
const EMPTY_WEEKEND_WIDTH = 48;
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
    const blockHeight = BLOCK_HEIGHT * scale;
    const getRowHeight = ({days}) =>
      Math.max(
        MIN_ROW_HEIGHT * scale,
        Math.max(...days.map(countItems)) * (blockHeight + CELL_PADDING) +
          SPARE_HEIGHT,
      );
    return {
      nameWidth,
      narrowFlags,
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
