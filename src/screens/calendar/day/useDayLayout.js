import maxBy from 'lodash-es/maxBy';
import sum from 'lodash-es/sum';
import uniqBy from 'lodash-es/uniqBy';
import {useMemo} from 'react';
import {buildDayAxis, buildSpans, layOutBlocks} from '~domain/calendarLayout';
import useCompany from '~hooks/useCompany';
import {getFirstName} from '~utils/textFormat';
import useGridScale from '../useGridScale';
import {
  GUTTER_WIDTH,
  HEADER_HEIGHT,
  HOUR_HEIGHT,
  MIN_BLOCK_HOURS,
  MIN_COLUMN_WIDTH,
  MIN_LANE_WIDTH,
  SURNAME_HEIGHT,
} from './dayMetrics';

/** Returns the day's axis, one column for each row with its span, and the scaled sizes. */
const useDayLayout = (rows, date, boardWidth) => {
  const {timeZone} = useCompany();
  const scale = useGridScale();

  return useMemo(() => {
    const axis = buildDayAxis(date, timeZone);
    const gutterWidth = GUTTER_WIDTH * scale;
    const columns = rows.map(({id, employee, days}) => {
      const day = days.find(candidate => candidate.date === date);
      const blocks = layOutBlocks(day.blocks, axis, MIN_BLOCK_HOURS);
      return {id, employee, day, blocks};
    });
    const minWidths = columns.map(({blocks}) =>
      Math.max(
        MIN_COLUMN_WIDTH * scale,
        MIN_LANE_WIDTH * scale * (maxBy(blocks, 'laneCount')?.laneCount ?? 0),
      ),
    );
    const stretch = Math.max(1, (boardWidth - gutterWidth) / sum(minWidths));
    // First names alone head the columns until two people share one.
    const showsSurnames =
      uniqBy(rows, row => getFirstName(row.employee.name)).length < rows.length;
    return {
      axis,
      columns,
      spans: buildSpans(minWidths.map(width => width * stretch)),
      gutterWidth,
      showsSurnames,
      headerHeight:
        (HEADER_HEIGHT + (showsSurnames ? SURNAME_HEIGHT : 0)) * scale,
      hourHeight: HOUR_HEIGHT * scale,
    };
  }, [rows, date, boardWidth, timeZone, scale]);
};

export default useDayLayout;
