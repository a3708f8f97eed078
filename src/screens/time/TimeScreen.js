import ClockIcon from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import {useSelector} from 'react-redux';
import {EmptyState, HeaderButton, List, QueryState, Screen} from '~components';
import TimeEntryRow from '~components/time/TimeEntryRow';
import useTimesheetWeek from '~hooks/time/useTimesheetWeek';
import useFormat from '~hooks/useFormat';
import useSelectedDetail from '~hooks/useSelectedDetail';
import {selectUnsentTimeIds} from '~redux/slices/timesheetSlice';
import {formatDuration} from '~utils/numberFormat';
import TimerCard from './components/TimerCard';
import WeekCard from './components/WeekCard';

const TimeScreen = ({navigation}) => {
  const week = useTimesheetWeek();
  const unsentIds = useSelector(selectUnsentTimeIds);
  const selected = useSelectedDetail();
  const {formatDateRange, formatDatePattern, formatDay} = useFormat();
  const {query, dates, today, weeksAgo} = week;
  const addTime = () => navigation.navigate('TimeEntryForm');

  const getDayTitle = date => {
    if (weeksAgo > 0) {
      return formatDay(date);
    }
    return date === today ? 'Today' : formatDatePattern(date, 'dddd');
  };

  const sections = (query.data?.days ?? [])
    .map(day => ({
      key: day.date,
      title: getDayTitle(day.date),
      detail: formatDuration(day.workedSeconds),
      data: [...day.items].reverse(),
    }))
    .reverse();

  const renderItem = ({entry, seconds}) => (
    <TimeEntryRow
      entry={entry}
      seconds={seconds}
      isUnsent={unsentIds.some(id => id === entry.id || id === entry.timerId)}
      isSelected={entry.id === selected?.entryId}
      onPress={() => navigation.navigate('OwnTimeEntry', {entryId: entry.id})}
    />
  );

  return (
    <Screen
      title="Time"
      subtitle={formatDateRange(dates[0], dates[dates.length - 1])}
      actions={
        <HeaderButton
          isMain
          icon={Plus}
          label="Add time"
          shortLabel="Add"
          onPress={addTime}
        />
      }
      isScrollable={false}>
      <List
        sections={sections}
        keyExtractor={({entry}) => entry.id}
        renderItem={renderItem}
        onRefresh={query.refetch}
        header={
          <>
            <TimerCard />
            <WeekCard week={week} />
          </>
        }
        empty={
          <QueryState query={query} isCompact>
            <EmptyState
              isCompact
              icon={ClockIcon}
              title={
                weeksAgo === 0 ? 'No time yet this week' : 'No time that week'
              }
              message="Start a timer when you begin work, or add time that you missed."
              action={{
                label: 'Add missed time',
                variant: 'secondary',
                onPress: addTime,
              }}
            />
          </QueryState>
        }
      />
    </Screen>
  );
};

export default TimeScreen;
