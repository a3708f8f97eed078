import {useDispatch, useSelector} from 'react-redux';
import FinishSheet from '~components/time/FinishSheet';
import {isDone, needsAcknowledgement} from '~domain/jobs';
import {getJobTarget, getTarget} from '~domain/timers';
import useAction from '~hooks/useAction';
import useOverlay from '~hooks/useOverlay';
import {selectJobs} from '~redux/slices/jobsSlice';
import {enqueueAction} from '~redux/thunks/queue';
import {startTimer, stopTimer} from '~redux/thunks/timer';
import {buildAcknowledgeAction} from '~services/jobService';
import {getTargetTitle} from '~utils/timeLabels';
import {showToast} from '~utils/toast';
import useActiveTimer from './useActiveTimer';

/** Returns the active `timer` and its commands. Each shows its own failure, and none waits for the network. */
const useTimer = () => {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const timer = useActiveTimer();
  const jobs = useSelector(selectJobs);

  const switchTimer = async target => {
    const stoppedTimer = await dispatch(startTimer(target));
    if (stoppedTimer) {
      showToast(`Stopped the timer on ${getTargetTitle(stoppedTimer)}`, {
        type: 'info',
      });
    }
  };

  const [startTarget] = useAction(switchTimer);

  // An employee who starts a job has seen it.
  const [startJob] = useAction(async job => {
    await switchTimer(getJobTarget(job));
    if (needsAcknowledgement(job, Date.now())) {
      await dispatch(enqueueAction(buildAcknowledgeAction(job)));
    }
  });

  const [pauseTimer] = useAction(() => dispatch(stopTimer('pause', timer)));

  const [finishTimer] = useAction(async () => {
    const job = jobs.find(({workOrder}) => workOrder.id === timer.workOrderId);
    const canMarkDone = timer.workOrderId && !(job && isDone(job));
    const choice = canMarkDone
      ? await openOverlay(FinishSheet, {timer, checklist: job?.checklist})
      : {markDone: false};
    if (choice) {
      await dispatch(stopTimer('finish', timer, choice));
      showToast(choice.markDone ? 'Time saved, job marked done' : 'Time saved');
    }
  });

  return {
    timer,
    startTarget,
    startJob,
    resumeTimer: () => startTarget(getTarget(timer)),
    pauseTimer,
    finishTimer,
  };
};

export default useTimer;
