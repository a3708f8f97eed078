import {useRef} from 'react';
import {FlatList, View} from 'react-native';
import {Touchable} from '~components';
import {moveWindowToDate} from '~domain/assignmentWindows';
import {findSpan} from '~domain/calendarLayout';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useRefreshControl from '~hooks/useRefreshControl';
import {createStyles, spacing} from '~theme';
import {joinDetails} from '~utils/textFormat';
import GridText from '../components/GridText';
import DragArea from '../drag/DragArea';
import {DRAG_LIST_PROPS} from '../drag/dragListProps';
import {getEdgeOffset} from '../drag/edgeScrolling';
import useBoardSize from '../useBoardSize';
import useWeekLayout from './useWeekLayout';
import WeekBoardRow from './WeekBoardRow';

const BOARD_MARGIN = spacing.lg;
const BORDER_WIDTH = 1;
const INITIAL_ROW_COUNT = 8;

/** The week on a tablet: employees by days, with each assignment. `tray` goes below it. */
const WeekBoard = ({calendar, actions, tray}) => {
  const styles = useStyles();
  const {timeZone} = useCompany();
  const {formatDatePattern, formatDay} = useFormat();
  const {rows, dates, date, today, query} = calendar;
  const refreshControl = useRefreshControl(query.refetch);
  const [size, recordSize] = useBoardSize();
  const layout = useWeekLayout(rows, dates, size.width - 2 * BORDER_WIDTH);
  const {nameWidth, headerHeight, daySpans, rowSpans} = layout;
  const listRef = useRef(null);
  const offsetRef = useRef(0);

  const findTarget = ({item: {assignment}}, {x, y}) => {
    const gridLeft = BOARD_MARGIN + BORDER_WIDTH + nameWidth;
    const gridTop = BORDER_WIDTH + headerHeight - offsetRef.current;
    const daySpan = findSpan(daySpans, x - gridLeft);
    const rowSpan = findSpan(rowSpans, y - gridTop);
    if (!daySpan || !rowSpan || y < headerHeight || y > size.height) {
      return undefined;
    }
    const {employee} = rows[rowSpan.index];
    const targetDate = dates[daySpan.index];
    return {
      employee,
      date: targetDate,
      window: assignment && moveWindowToDate(assignment, targetDate, timeZone),
      label: joinDetails(employee.name, formatDay(targetDate)),
      frame: {
        left: gridLeft + daySpan.offset,
        top: gridTop + rowSpan.offset,
        width: daySpan.length,
        height: rowSpan.length,
      },
    };
  };

  const scrollNearEdge = point => {
    const offset = getEdgeOffset({
      position: point.y,
      start: headerHeight / 2,
      end: size.height,
      offset: offsetRef.current,
    });
    if (offset !== undefined) {
      listRef.current.scrollToOffset({offset, animated: false});
    }
  };

  const renderDayHeader = (day, index) => (
    <Touchable
      key={day}
      aria-label={`Open ${formatDay(day)}`}
      onPress={() => actions.openDay(day)}
      style={[
        styles.dayHeader,
        {width: daySpans[index].length},
        day === today && styles.today,
      ]}>
      <GridText variant="label" color={day === today ? 'onAccent' : 'text'}>
        {formatDatePattern(day, layout.narrowFlags[index] ? 'ddd' : 'ddd D')}
      </GridText>
    </Touchable>
  );

  return (
    <DragArea
      findTarget={findTarget}
      scrollNearEdge={scrollNearEdge}
      onDrop={actions.dropItem}>
      <View style={styles.board} onLayout={recordSize}>
        <View
          style={[
            styles.headers,
            {height: headerHeight, paddingLeft: nameWidth},
          ]}>
          {dates.map(renderDayHeader)}
        </View>
        <FlatList
          {...DRAG_LIST_PROPS}
          ref={listRef}
          testID="week-rows"
          data={rows}
          getItemLayout={(_, index) => rowSpans[index]}
          initialNumToRender={INITIAL_ROW_COUNT}
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          onScroll={event => {
            offsetRef.current = event.nativeEvent.contentOffset.y;
          }}
          renderItem={({item, index}) => (
            <WeekBoardRow
              row={item}
              height={rowSpans[index].length}
              date={date}
              layout={layout}
              actions={actions}
            />
          )}
        />
      </View>
      {tray}
    </DragArea>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  board: {
    flex: 1,
    marginHorizontal: BOARD_MARGIN,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  headers: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  dayHeader: {
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  today: {backgroundColor: colors.accent},
}));

export default WeekBoard;
