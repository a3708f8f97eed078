import {useNavigation} from '@react-navigation/native';
import {Avatar, List} from '~components';
import useFormat from '~hooks/useFormat';
import {formatMoney} from '~utils/numberFormat';
import {TIME_OFF_LABELS} from '~utils/scheduleFormat';
import {joinDetails} from '~utils/textFormat';
import {
  describeEmployeeStatus,
  formatHours,
  formatHoursChange,
} from '../reportText';
import ClosingRow from './ClosingRow';
import NoTimeState from './NoTimeState';
import PayPeriodBanners from './PayPeriodBanners';
import ReportTiles from './ReportTiles';
import SummaryRow from './SummaryRow';

const describeUnready = row => ({
  subtitle: describeEmployeeStatus(row),
  subtitleColor: row.flaggedEntryCount > 0 ? 'warning' : 'textSecondary',
});

const describePayment = (payment, {status, currency}) => {
  const format = status === 'reopened' ? formatHoursChange : formatHours;
  return {
    subtitle: joinDetails(
      payment.regularSeconds !== 0 &&
        `${format(payment.regularSeconds)} regular`,
      payment.overtimeSeconds !== 0 &&
        `${format(payment.overtimeSeconds)} overtime`,
    ),
    value: formatMoney(payment.totalPay, currency),
  };
};

/** What to look at before closing a pay period, and its earlier closings. */
const PayPeriodList = ({period, check, onRefresh}) => {
  const navigation = useNavigation();
  const {formatDateRange, formatDay} = useFormat();
  const {from, to, status} = period;

  const buildSection = (title, rows, describeRow) => ({
    key: title,
    title,
    data: rows.map((row, index) => ({...row, id: `${index}`, describeRow})),
  });

  const renderPersonRow = row => (
    <SummaryRow
      leading={<Avatar name={row.name} size={32} />}
      title={row.name}
      onPress={() =>
        navigation.navigate('EmployeePeriod', {
          employeeId: row.employeeId,
          from,
          to,
        })
      }
      {...row.describeRow(row)}
    />
  );

  const checkSections = [
    buildSection('Needs approval', check.unready, describeUnready),
    buildSection('No hourly rate', check.withoutRate, ({employeeId}) => ({
      subtitle: 'Their time is paid at zero',
      onPress: () => navigation.navigate('EmployeeDetail', {employeeId}),
    })),
    buildSection('Assigned, but no time', check.missingDays, day => ({
      subtitle: `${formatDay(day.date)} · ${formatHours(
        day.assignedSeconds,
      )} assigned`,
    })),
    buildSection('Days off', check.timeOff, timeOff => ({
      subtitle: `${TIME_OFF_LABELS[timeOff.type]} · ${formatDateRange(
        timeOff.from,
        timeOff.to,
      )}`,
    })),
    buildSection(
      status === 'reopened' ? 'Difference to pay' : 'To pay',
      check.payments,
      payment => describePayment(payment, period),
    ),
  ];

  const sections = [
    ...(status === 'closed'
      ? [buildSection('Late time', check.unready, describeUnready)]
      : checkSections),
    {key: 'History', title: 'History', data: [...period.closings].reverse()},
  ];

  return (
    <List
      header={
        <>
          <ReportTiles {...check} />
          <PayPeriodBanners period={period} check={check} />
        </>
      }
      sections={sections}
      renderItem={row =>
        row.employeeId ? (
          renderPersonRow(row)
        ) : (
          <ClosingRow period={period} closing={row} />
        )
      }
      empty={<NoTimeState />}
      onRefresh={onRefresh}
    />
  );
};

export default PayPeriodList;
