import CalendarX from 'lucide-react-native/icons/calendar-x';
import {Banner, Card, EmptyState, Screen, Text} from '~components';
import Checklist from '~components/workOrders/Checklist';
import {isDone} from '~domain/jobs';
import useJob from '~hooks/jobs/useJob';
import useFormat from '~hooks/useFormat';
import useOpenLink from '~hooks/useOpenLink';
import {getQueryData} from '~utils/queryResult';
import AcknowledgeBanner from './components/AcknowledgeBanner';
import AttachmentList from './components/AttachmentList';
import JobActionTiles from './components/JobActionTiles';
import JobCrew from './components/JobCrew';
import JobDocumentList from './components/JobDocumentList';
import JobFooter from './components/JobFooter';
import JobUpdates from './components/JobUpdates';
import SiteCard from './components/SiteCard';

const renderBody = job => (
  <>
    <AcknowledgeBanner job={job} />
    {isDone(job) && (
      <Banner tone="success" message="This job is marked done." />
    )}
    <SiteCard job={job} />
    <JobActionTiles job={job} />
    <Card>
      <Text role="heading" variant="subheading">
        Instructions
      </Text>
      <Text selectable color="textSecondary">
        {job.workOrder.instructions || 'The office left no instructions.'}
      </Text>
      <AttachmentList attachments={job.attachments} />
    </Card>
    <Checklist workOrderId={job.workOrder.id} items={job.checklist} />
    <JobCrew crew={job.crew} />
    <JobDocumentList job={job} />
    <JobUpdates job={job} />
  </>
);

const renderFooter = job => <JobFooter job={job} />;

const JobDetailScreen = ({route}) => {
  const openLink = useOpenLink();
  const query = useJob(route.params.assignmentId);
  const {formatDateTimeRange} = useFormat();
  const job = getQueryData(query);

  if (query.error?.code === 'job_cancelled') {
    return (
      <Screen title="Job">
        <EmptyState
          icon={CalendarX}
          tone="warning"
          title="This job was cancelled"
          message="You’re no longer needed on it. Any time that you recorded still counts."
          action={{label: 'See my jobs', onPress: () => openLink('jobs')}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={job?.workOrder.title ?? 'Job'}
      subtitle={job && formatDateTimeRange(job.start, job.end)}
      query={query}
      footer={renderFooter}
      skeleton="cards">
      {renderBody}
    </Screen>
  );
};

export default JobDetailScreen;
