import {useEffect} from 'react';
import useActiveTimer from '~hooks/time/useActiveTimer';
import {useDevice} from '~providers/DeviceProvider';
import {getTargetTitle} from '~utils/timeLabels';

/** Keeps the system's ongoing notification in step with the running timer. */
const TimerNotification = () => {
  const {notifier, crashReporter} = useDevice();
  const timer = useActiveTimer();
  const startedAt = timer?.clockStart;
  const title = startedAt && getTargetTitle(timer);

  useEffect(() => {
    const update = startedAt
      ? notifier.showTimer({title, startedAt, link: 'time'})
      : notifier.hideTimer();
    update.catch(crashReporter.recordError);
  }, [notifier, crashReporter, startedAt, title]);

  return null;
};

export default TimerNotification;
