import BellRing from 'lucide-react-native/icons/bell-ring';
import {Banner} from '~components';
import {wasChanged} from '~domain/jobs';
import useAcknowledgeJobs from '~hooks/jobs/useAcknowledgeJobs';

const AcknowledgeBanner = ({job}) => {
  const {unacknowledgedCount, acknowledgeJobs} = useAcknowledgeJobs([job]);

  return (
    unacknowledgedCount > 0 && (
      <Banner
        tone="warning"
        icon={BellRing}
        message={
          wasChanged(job)
            ? 'This job changed. Let the office know you’ve seen it.'
            : 'New job. Let the office know you’ve seen it.'
        }
        action={{label: 'Acknowledge', onPress: acknowledgeJobs}}
      />
    )
  );
};

export default AcknowledgeBanner;
