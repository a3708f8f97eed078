import BellRing from 'lucide-react-native/icons/bell-ring';
import {useDispatch} from 'react-redux';

import {Banner} from '~components';
import {needsAcknowledgement, wasChanged} from '~domain/jobs';
import useAction from '~hooks/useAction';
import useNow from '~hooks/useNow';
import {enqueueAction} from '~redux/thunks/queue';
import {buildAcknowledgeAction} from '~services/jobService';

const AcknowledgeBanner = ({job}) => {
  const dispatch = useDispatch();
  const now = useNow();
  const [acknowledgeJob] = useAction(() =>
    dispatch(enqueueAction(buildAcknowledgeAction(job))),
  );

  return (
    needsAcknowledgement(job, now) && (
      <Banner
        tone="warning"
        icon={BellRing}
        message={
          wasChanged(job)
            ? 'This job changed. Let the office know you’ve seen it.'
            : 'New job. Let the office know you’ve seen it.'
        }
        action={{label: 'Acknowledge', onPress: acknowledgeJob}}
      />
    )
  );
};

export default AcknowledgeBanner;
