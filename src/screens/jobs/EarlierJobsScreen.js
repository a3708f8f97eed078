import History from 'lucide-react-native/icons/history';
import {EmptyState, PagedList, Screen} from '~components';
import {groupJobsByDay} from '~domain/jobs';
import useEarlierJobs from '~hooks/jobs/useEarlierJobs';
import useCompany from '~hooks/useCompany';
import useJobListProps from './useJobListProps';

const EarlierJobsScreen = () => {
  const query = useEarlierJobs();
  const {timeZone} = useCompany();
  const {buildSection, renderJob} = useJobListProps();

  return (
    <Screen title="Earlier jobs" isScrollable={false}>
      <PagedList
        query={query}
        getSections={jobs => groupJobsByDay(jobs, timeZone).map(buildSection)}
        renderItem={renderJob}
        isGrouped={false}
        empty={
          <EmptyState
            icon={History}
            title="No earlier jobs"
            message="Your jobs move here once their day is over."
          />
        }
      />
    </Screen>
  );
};

export default EarlierJobsScreen;
