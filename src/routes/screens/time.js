import TimerBar from '~components/time/TimerBar';
import TimerNotification from '~components/time/TimerNotification';
import useTimesheetWeek from '~hooks/time/useTimesheetWeek';
import OwnTimeEntryScreen from '~screens/time/OwnTimeEntryScreen';
import TimeEntryFormScreen from '~screens/time/TimeEntryFormScreen';
import TimeScreen from '~screens/time/TimeScreen';
import {formatDuration} from '~utils/numberFormat';

const useTimeSubtitle = () => {
  const week = useTimesheetWeek().query.data;
  if (!week) {
    return 'Your timer and hours';
  }
  return week.workedSeconds > 0
    ? `${formatDuration(week.workedSeconds)} this week`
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
    tab: 'Time',
  },
  {name: 'TimeEntryForm', component: TimeEntryFormScreen},
];
