import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {buildReminders} from '~domain/reminders';
import useRunningWorkOrderId from '~hooks/time/useRunningWorkOrderId';
import useFormat from '~hooks/useFormat';
import usePermissions from '~hooks/usePermissions';
import useToday from '~hooks/useToday';
import {useDevice} from '~providers/DeviceProvider';
import {selectJobs} from '~redux/slices/jobsSlice';

const ADAPTER_NAMES = ['notifier'];

/** Keeps the device's reminders in step with the stored jobs and the timer. */
const useJobReminders = () => {
  const {crashReporter, notifier} = useDevice();
  const jobs = useSelector(selectJobs);
  const runningWorkOrderId = useRunningWorkOrderId();
  const {formatTime} = useFormat();
  // The notifier schedules nothing while it is denied, and only the next 50
  // reminders, so a new permission or a new day needs a new schedule.
  const permission = usePermissions(ADAPTER_NAMES).permissions.notifier;
  const today = useToday();

  useEffect(() => {
    const now = Date.now();
    notifier
      .replaceReminders(
        buildReminders({jobs, runningWorkOrderId, now, formatTime}),
      )
      .catch(crashReporter.recordError);
  }, [
    crashReporter,
    formatTime,
    jobs,
    notifier,
    permission,
    runningWorkOrderId,
    today,
  ]);
};

export default useJobReminders;
