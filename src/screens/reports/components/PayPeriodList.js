import {useNavigation} from '@react-navigation/native';
import sortBy from 'lodash-es/sortBy';
import {Avatar, List, NoResults} from '~components';
import useFormat from '~hooks/useFormat';
import useListSearch from '~hooks/useListSearch';
import {formatMoney, formatNumber} from '~utils/numberFormat';
import {TIME_OFF_LABELS} from '~utils/scheduleFormat';
import {joinDetails, matchesSearch} from '~utils/textFormat';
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
  const [search, searchField] = useListSearch(
    Math.max(
      check.unready.length,
      status === 'closed' ? 0 : check.payments.length,
    ),
    'Search people',
  );
  // Flagged time is what approving everyone at once leaves behind.
  const unready = sortBy(check.unready, row => row.flaggedEntryCount === 0);

  const buildSection = (title, rows, describeRow) => {
    const matches = rows.filter(({name}) => matchesSearch(name, search));
    return {
      key: title,
      title,
      detail: searchField && formatNumber(matches.length),
      data: matches.map((row, index) => ({
        ...row,
        id: `${index}`,
        describeRow,
      })),
    };
  };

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
    buildSection('Needs approval', unready, describeUnready),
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
      ? [buildSection('Late time', unready, describeUnready)]
      : checkSections),
    {
      key: 'History',
      title: 'History',
      data: search ? [] : [...period.closings].reverse(),
    },
  ];

  return (
    <List
      header={
        <>
          <ReportTiles {...check} />
          <PayPeriodBanners period={period} check={check} />
          {searchField}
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
      empty={search ? <NoResults search={search} /> : <NoTimeState />}
      onRefresh={onRefresh}
    />
  );
};

export default PayPeriodList;
