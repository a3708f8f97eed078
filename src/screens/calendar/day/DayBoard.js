import {FlatList, ScrollView, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {findSpan, getHourOffset, snapWindow} from '~domain/calendarLayout';
import {countSecondsBetween, SECONDS_PER_HOUR} from '~domain/localDate';
import useFormat from '~hooks/useFormat';
import useRefreshControl from '~hooks/useRefreshControl';
import {createStyles} from '~theme';
import {joinDetails} from '~utils/textFormat';
import DragArea from '../drag/DragArea';
import {DRAG_LIST_PROPS} from '../drag/dragListProps';
import {getEdgeOffset} from '../drag/edgeScrolling';
import useBoardSize from '../useBoardSize';
import ColumnHeader from './ColumnHeader';
import DayColumn from './DayColumn';
import HourGutter from './HourGutter';
import useDayLayout from './useDayLayout';
import useDayScrolling from './useDayScrolling';

const INITIAL_COLUMN_COUNT = 8;

// Animated.FlatList takes no CellRendererComponent.
const AnimatedFlatList = Animated.createAnimatedComponent(FlatList);

/** One day on a time axis, with a column for each employee. `tray` goes below it. */
const DayBoard = ({calendar, actions, tray}) => {
  const styles = useStyles();
  const {formatTime, formatTimeRange} = useFormat();
  const {rows, date, today, now, focusedEmployeeId, query} = calendar;
  const refreshControl = useRefreshControl(query.refetch);
  const [size, recordSize] = useBoardSize();
  const layout = useDayLayout(rows, date, size.width);
  const {axis, columns, spans, gutterWidth, headerHeight, hourHeight} = layout;
  const nowHour = date === today ? getHourOffset(axis, now) : undefined;
  const scrolling = useDayScrolling({layout, nowHour, focusedEmployeeId});

  const findTarget = ({item: {assignment}, grabOffset}, {x, y}) => {
    const offset = scrolling.getOffset();
    const span = findSpan(spans, Math.max(0, x - gutterWidth) + offset.x);
    if (!span || y < 0 || y > size.height) {
      return undefined;
    }
    // A work order from the tray starts at the finger, and gets its length in the sheet.
    const top = y - headerHeight + offset.y - (assignment ? grabOffset.y : 0);
    const seconds = assignment
      ? countSecondsBetween(assignment.start, assignment.end)
      : SECONDS_PER_HOUR;
    const window = snapWindow(axis, top / hourHeight, seconds);
    const {employee} = columns[span.index];
    return {
      employee,
      window,
      label: joinDetails(
        employee.name,
        assignment
          ? formatTimeRange(window.start, window.end)
          : formatTime(window.start),
      ),
      frame: {
        left: gutterWidth + span.offset - offset.x,
        top:
          headerHeight +
          getHourOffset(axis, window.start) * hourHeight -
          offset.y,
        width: span.length,
        height: (seconds / SECONDS_PER_HOUR) * hourHeight,
      },
    };
  };

  const scrollNearEdge = point => {
    const offset = scrolling.getOffset();
    const x = getEdgeOffset({
      position: point.x,
      start: gutterWidth / 2,
      end: size.width,
      offset: offset.x,
    });
    const y = getEdgeOffset({
      position: point.y,
      start: headerHeight,
      end: size.height,
      offset: offset.y,
    });
    if (x !== undefined && point.y <= size.height) {
      scrolling.scrollToX(x);
    }
    if (y !== undefined) {
      scrolling.scrollToY(y);
    }
  };

  const listProps = {
    ...DRAG_LIST_PROPS,
    horizontal: true,
    data: columns,
    getItemLayout: (_, index) => spans[index],
    initialNumToRender: INITIAL_COLUMN_COUNT,
    showsHorizontalScrollIndicator: false,
    bounces: false,
  };

  return (
    <DragArea
      findTarget={findTarget}
      scrollNearEdge={scrollNearEdge}
      onDrop={actions.dropItem}>
      <View style={styles.board} onLayout={recordSize}>
        <View
          style={[
            styles.headers,
            {height: headerHeight, paddingLeft: gutterWidth},
          ]}>
          <FlatList
            {...listProps}
            ref={scrolling.headersRef}
            scrollEnabled={false}
            renderItem={({item, index}) => (
              <ColumnHeader
                column={item}
                width={spans[index].length}
                height={headerHeight}
                showsSurname={layout.showsSurnames}
                onPress={actions.openEmployeeMenu}
              />
            )}
          />
        </View>
        <ScrollView
          ref={scrolling.hoursRef}
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          onScroll={scrolling.onHoursScroll}
          onContentSizeChange={scrolling.scrollToStart}
          style={styles.hours}
          contentContainerStyle={styles.hoursContent}>
          <HourGutter axis={axis} width={gutterWidth} hourHeight={hourHeight} />
          <AnimatedFlatList
            {...listProps}
            ref={scrolling.columnsRef}
            scrollEventThrottle={16}
            onScroll={scrolling.onColumnsScroll}
            style={{height: axis.hours * hourHeight}}
            renderItem={({item, index}) => (
              <DayColumn
                column={item}
                axis={axis}
                width={spans[index].length}
                hourHeight={hourHeight}
                actions={actions}
              />
            )}
          />
          {nowHour !== undefined && (
            <View
              testID="current-time-line"
              style={[
                styles.nowLine,
                {top: nowHour * hourHeight - 1, left: gutterWidth},
              ]}
            />
          )}
        </ScrollView>
      </View>
      {tray}
    </DragArea>
  );
};

const useStyles = createStyles(({colors}) => ({
  board: {flex: 1},
  headers: {borderBottomWidth: 1, borderBottomColor: colors.border},
  hours: {backgroundColor: colors.surface},
  hoursContent: {flexDirection: 'row'},
  nowLine: {
    position: 'absolute',
    right: 0,
    height: 2,
    backgroundColor: colors.indicator,
    pointerEvents: 'none',
  },
}));

export default DayBoard;
