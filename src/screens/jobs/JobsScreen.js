import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import History from 'lucide-react-native/icons/history';
import {
  Banner,
  EmptyState,
  HeaderButton,
  List,
  NotificationBell,
  QueryState,
  Screen,
} from '~components';
import {sumAssignedSeconds} from '~domain/jobs';
import useAcknowledgeJobs from '~hooks/jobs/useAcknowledgeJobs';
import useJobs from '~hooks/jobs/useJobs';
import useSitePrompt from '~hooks/jobs/useSitePrompt';
import useFormat from '~hooks/useFormat';
import useSelectedDetail from '~hooks/useSelectedDetail';
import {formatCount, formatDuration} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';
import SitePromptCard from './components/SitePromptCard';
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
  const prompt = useSitePrompt(todayJobs);
  const selected = useSelectedDetail();
  // Job Detail, when open beside the list, shows its own prompt.
  const hasPrompt = prompt.job && prompt.job.id !== selected?.assignmentId;
  const {unacknowledgedCount, acknowledgeJobs} = useAcknowledgeJobs(
    upcomingDays.flatMap(day => day.jobs),
  );
  // A booking over several days would otherwise mean opening each of them.
  const hasAcknowledgeAll = unacknowledgedCount > 1;

  const header = (hasPrompt || hasAcknowledgeAll) && (
    <>
      {hasPrompt && (
        <SitePromptCard job={prompt.job} onDismiss={prompt.dismissPrompt} />
      )}
      {hasAcknowledgeAll && (
        <Banner
          tone="warning"
          icon={BellRing}
          message={`${unacknowledgedCount} new or changed jobs`}
          action={{label: 'Acknowledge all', onPress: acknowledgeJobs}}
        />
      )}
    </>
  );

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
      isScrollable={!query.data}>
      <QueryState query={query} skeleton="cards">
        <List
          testID="job-list"
          sections={upcomingDays.map(buildSection)}
          renderItem={renderJob}
          isGrouped={false}
          header={header}
          onRefresh={query.refetch}
          empty={
            <EmptyState
              icon={CalendarCheck}
              title="No jobs assigned."
              message="New jobs show up here as soon as the office schedules you."
            />
          }
        />
      </QueryState>
    </Screen>
  );
};

export default JobsScreen;
