import {useDispatch} from 'react-redux';
import {needsAcknowledgement} from '~domain/jobs';
import useAction from '~hooks/useAction';
import useNow from '~hooks/useNow';
import {enqueueAction} from '~redux/thunks/queue';
import {buildAcknowledgeAction} from '~services/jobService';

/** Returns how many of `jobs` need an acknowledgement, and the function that gives it. */
const useAcknowledgeJobs = jobs => {
  const dispatch = useDispatch();
  const now = useNow();
  const unacknowledgedJobs = jobs.filter(job => needsAcknowledgement(job, now));
  const [acknowledgeJobs] = useAction(() =>
    Promise.all(
      unacknowledgedJobs.map(job =>
        dispatch(enqueueAction(buildAcknowledgeAction(job))),
      ),
    ),
  );

  return {unacknowledgedCount: unacknowledgedJobs.length, acknowledgeJobs};
};

export default useAcknowledgeJobs;
