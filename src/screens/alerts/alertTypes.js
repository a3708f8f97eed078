import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Receipt from 'lucide-react-native/icons/receipt';
import {getLocalDate} from '~domain/localDate';
import {formatDuration} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';
import {formatEntryCount} from '~utils/timeLabels';

const getCalendarRoute = ({at, employeeId}, {timeZone}) => [
  'Calendar',
  {date: getLocalDate(at, timeZone), employeeId},
];
const getEmployeePeriodRoute = ({employeeId, from, to}) => [
  'EmployeePeriod',
  {employeeId, from, to},
];
const getWorkOrderRoute = ({recordId}) => [
  'WorkOrderDetail',
  {workOrderId: recordId},
];
const getQuoteRoute = ({recordId}) => ['QuoteDetail', {quoteId: recordId}];

/** How each type of alert reads, and the route where it is fixed. `format` is useFormat's result. */
export const ALERT_TYPES = {
  not_started: {
    heading: 'Not started',
    filterLabel: 'Not started',
    icon: ClockAlert,
    tone: 'danger',
    describe: ({context, at}, format) =>
      joinDetails(`Due at ${format.formatTime(at)}`, context),
    getRoute: getCalendarRoute,
  },
  unacknowledged: {
    heading: 'Not acknowledged for tomorrow',
    filterLabel: 'Not acknowledged',
    icon: BellRing,
    tone: 'warning',
    describe: ({context, at}, format) =>
      joinDetails(format.formatTime(at), context),
    getRoute: getCalendarRoute,
  },
  late_time: {
    heading: 'Time that arrived after payroll',
    filterLabel: 'Late time',
    icon: Receipt,
    tone: 'danger',
    describe: (alert, format) =>
      joinDetails(
        formatEntryCount(alert.entryCount),
        format.formatDateRange(alert.from, alert.to),
      ),
    getRoute: getEmployeePeriodRoute,
  },
  reopened_period: {
    heading: 'Reopened pay periods',
    filterLabel: 'Reopened',
    icon: LockOpen,
    tone: 'warning',
    getTitle: ({from, to}, format) => format.formatDateRange(from, to),
    describe: () => 'Close it again to pay the difference',
    getRoute: ({from}) => ['PayPeriod', {date: from}],
  },
  flagged_time: {
    heading: 'Time to review',
    filterLabel: 'Time to review',
    icon: Flag,
    tone: 'warning',
    describe: (alert, format) =>
      `${formatEntryCount(alert.entryCount)} flagged since ${format.formatDate(
        alert.at,
      )}`,
    getRoute: getEmployeePeriodRoute,
  },
  unscheduled: {
    heading: 'Due soon, with no crew',
    filterLabel: 'No crew',
    icon: CalendarPlus,
    tone: 'info',
    describe: ({context, at}, format) =>
      joinDetails(context, format.formatRelativeDay(at)),
    getRoute: getWorkOrderRoute,
  },
  over_estimate: {
    heading: 'Over the estimate',
    filterLabel: 'Over estimate',
    icon: Gauge,
    tone: 'warning',
    describe: ({context, excessSeconds}) =>
      joinDetails(context, `${formatDuration(excessSeconds)} over`),
    getRoute: getWorkOrderRoute,
  },
  quote_accepted: {
    heading: 'Accepted, with no project',
    filterLabel: 'No project',
    icon: FileCheck,
    tone: 'success',
    describe: ({context}) => `Quote ${context}`,
    getRoute: getQuoteRoute,
  },
  quote_unanswered: {
    heading: 'No answer for a week',
    filterLabel: 'No answer',
    icon: FileClock,
    tone: 'info',
    describe: ({context, at}, format) =>
      joinDetails(`Quote ${context}`, `sent ${format.formatDate(at)}`),
    getRoute: getQuoteRoute,
  },
};
