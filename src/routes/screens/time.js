import TimerBar from '~components/time/TimerBar';
import TimerNotification from '~components/time/TimerNotification';
import useTimesheetWeek from '~hooks/time/useTimesheetWeek';
import OwnTimeEntryScreen from '~screens/time/OwnTimeEntryScreen';
import TimeEntryFormScreen from '~screens/time/TimeEntryFormScreen';
import TimeScreen from '~screens/time/TimeScreen';
import {formatDuration} from '~utils/numberFormat';

const useTimeSubtitle = () => {
  const workedSeconds = useTimesheetWeek().query.data?.workedSeconds;
  return workedSeconds
    ? `${formatDuration(workedSeconds)} this week`
    : 'No time this week';
};

export default [
  {
    name: 'Time',
    component: TimeScreen,
    path: 'time',
    detailRoute: 'OwnTimeEntry',
    useSubtitle: useTimeSubtitle,
    TabBarAccessory: TimerBar,
    Effects: TimerNotification,
  },
  {
    name: 'OwnTimeEntry',
    component: OwnTimeEntryScreen,
    path: 'time/entries/:entryId',
  },
  {name: 'TimeEntryForm', component: TimeEntryFormScreen},
];
