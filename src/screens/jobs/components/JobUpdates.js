import {SectionHeader} from '~components';
import RecentUpdates from '~components/updates/RecentUpdates';
import {getJobFeed} from '~domain/updates';
import useUpdateOverlay from '~hooks/updates/useUpdateOverlay';

/** The updates section of Job Detail, from the stored job so that it shows offline. */
const JobUpdates = ({job}) => {
  const feed = getJobFeed(job);
  const updates = useUpdateOverlay(job.updates, feed);

  return (
    <>
      <SectionHeader title="Updates" />
      <RecentUpdates updates={updates} feed={feed} />
    </>
  );
};

export default JobUpdates;
