import SearchX from 'lucide-react-native/icons/search-x';
import {View} from 'react-native';
import {EmptyState, QueryState, Screen} from '~components';
import {summarizeRows} from '~domain/calendarRows';
import useCalendar from '~hooks/calendar/useCalendar';
import useWorkOrdersToAssign from '~hooks/calendar/useWorkOrdersToAssign';
import useFormat from '~hooks/useFormat';
import useIsTablet from '~hooks/useIsTablet';
import {createStyles} from '~theme';
import {formatCount, formatDuration} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';
import ActiveFilters from './components/ActiveFilters';
import EmptyCalendar from './components/EmptyCalendar';
import HeaderActions from './components/HeaderActions';
import Toolbar from './components/Toolbar';
import ToScheduleTray from './components/ToScheduleTray';
import WeekStrip from './components/WeekStrip';
import DayBoard from './day/DayBoard';
import useCalendarActions from './useCalendarActions';
import WeekBoard from './week/WeekBoard';
import WeekList from './week/WeekList';

// A phone's title has room for one month with days, and its week strip shows the rest.
const formatTitle = ({view, date, dates, today}, format, isTablet) => {
  const [first, last] = [dates[0], dates.at(-1)];
  const formatMonth = day => format.formatDatePattern(day, 'MMM');
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  if (view === 'week' && isTablet) {
    return format.formatDateRange(first, last);
  }
  if (view === 'day' || !isThisYear) {
    return format.formatDatePattern(date, isThisYear ? 'MMMM' : 'MMM YYYY');
  }
  return formatMonth(first) === formatMonth(last)
    ? format.formatDateRange(first, last)
    : `${formatMonth(first)} – ${formatMonth(last)}`;
};

const formatSummary = ({view, date, rows}) => {
  const {assignedSeconds, employeeCount} = summarizeRows(
    rows,
    view === 'day' ? date : undefined,
  );
  const people = formatCount(employeeCount, 'person', 'people');
  return employeeCount > 0
    ? joinDetails(formatDuration(assignedSeconds), people)
    : 'Nothing assigned';
};

const CalendarScreen = ({route}) => {
  const styles = useStyles();
  const format = useFormat();
  const isTablet = useIsTablet();
  const calendar = useCalendar(route.params);
  const actions = useCalendarActions(calendar);
  // Loading these here also lets the assign sheet offer them offline.
  const workOrders = useWorkOrdersToAssign('');
  const {query, view, rows, filter, setFilter} = calendar;
  const WeekView = isTablet ? WeekBoard : WeekList;
  const Board = view === 'day' ? DayBoard : WeekView;
  const toSchedule = calendar.toScheduleQuery.data?.items;

  const renderBoard = ({employees, assignments, timeOff}) => {
    const isEmpty = [assignments, timeOff, workOrders.items].every(
      records => records.length === 0,
    );
    if (isEmpty && workOrders.data) {
      return <EmptyCalendar employees={employees} />;
    }
    if (rows.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          title="Nothing matches this week"
          message="Go to another week, or remove the filter."
          action={{label: 'Remove the filter', onPress: () => setFilter({})}}
        />
      );
    }
    const tray = isTablet && toSchedule && (
      <ToScheduleTray
        workOrders={toSchedule}
        hint={`Hold and drag onto a person and ${
          view === 'day' ? 'time' : 'day'
        }`}
        onPress={workOrder => actions.assign({workOrder})}
        onShowAll={actions.openToSchedule}
      />
    );
    return <Board calendar={calendar} actions={actions} tray={tray} />;
  };

  return (
    <Screen
      isWide
      isScrollable={false}
      title={formatTitle(calendar, format, isTablet)}
      subtitle={query.data ? formatSummary(calendar) : 'Crew schedule'}
      actions={<HeaderActions calendar={calendar} actions={actions} />}
      headerContent={
        (!isTablet || view === 'day') && (
          <WeekStrip
            dates={calendar.dates}
            date={calendar.date}
            today={calendar.today}
            onSelect={date => calendar.openDay(date)}
            onChangeWeek={calendar.setDate}
          />
        )
      }>
      {isTablet ? (
        <View style={styles.gap} />
      ) : (
        <Toolbar calendar={calendar} actions={actions} />
      )}
      <ActiveFilters filter={filter} onChange={setFilter} />
      <View style={[styles.body, !query.data && styles.padded]}>
        <QueryState query={query} skeleton="rows">
          {renderBoard}
        </QueryState>
      </View>
    </Screen>
  );
};

const useStyles = createStyles(({spacing}) => ({
  gap: {height: spacing.md},
  body: {flex: 1},
  padded: {padding: spacing.lg, paddingTop: spacing.xs},
}));

export default CalendarScreen;
