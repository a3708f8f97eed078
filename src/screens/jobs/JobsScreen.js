import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import History from 'lucide-react-native/icons/history';

import {
  EmptyState,
  HeaderButton,
  List,
  NotificationBell,
  Screen,
} from '~components';
import {sumAssignedSeconds} from '~domain/jobs';
import useFormat from '~hooks/useFormat';
import useJobs from '~hooks/useJobs';
import {formatCount, formatDuration} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';

import useJobListProps from './useJobListProps';

const summarizeJobs = jobs =>
  jobs.length > 0 &&
  joinDetails(
    formatCount(jobs.length, 'job'),
    formatDuration(sumAssignedSeconds(jobs)),
  );

const JobsScreen = ({navigation}) => {
  const {query, today, todayJobs, upcomingDays} = useJobs();
  const {formatDay} = useFormat();
  const {buildSection, renderJob} = useJobListProps();

  return (
    <Screen
      title="Jobs"
      subtitle={joinDetails(formatDay(today), summarizeJobs(todayJobs))}
      actions={
        <>
          <HeaderButton
            icon={History}
            label="Earlier jobs"
            onPress={() => navigation.navigate('EarlierJobs')}
          />
          <NotificationBell />
        </>
      }
      query={query}
      skeleton="cards"
      isScrollable={false}>
      <List
        testID="job-list"
        sections={upcomingDays.map(buildSection)}
        renderItem={renderJob}
        isGrouped={false}
        onRefresh={query.refetch}
        empty={
          <EmptyState
            icon={CalendarCheck}
            title="No jobs assigned."
            message="New jobs show up here as soon as the office schedules you."
          />
        }
      />
    </Screen>
  );
};

export default JobsScreen;
