import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import {Button, HeaderButton, Screen} from '~components';
import {canApprove, suggestShift} from '~domain/employeePeriod';
import {needsReview} from '~domain/timeEntryRules';
import useApproveTime from '~hooks/reports/useApproveTime';
import useEmployeePeriod from '~hooks/reports/useEmployeePeriod';
import useReportDates from '~hooks/reports/useReportDates';
import useCompany from '~hooks/useCompany';
import useOverlay from '~hooks/useOverlay';
import useRole from '~hooks/useRole';
import DatesStepper from './components/DatesStepper';
import EmployeeDays from './components/EmployeeDays';
import EntryFormSheet from './components/EntryFormSheet';

const EmployeePeriodScreen = ({route}) => {
  const {employeeId} = route.params;
  const {timeZone} = useCompany();
  const {isAdmin} = useRole();
  const openOverlay = useOverlay();
  const reportDates = useReportDates(route.params);
  const query = useEmployeePeriod(employeeId, reportDates.dates);
  const [approveEntries, isApproving] = useApproveTime();

  const {report, entries = []} = query.data ?? {};
  const canAddTime = isAdmin && report?.days.some(day => !day.isClosed);
  const unflaggedEntries = entries.filter(
    entry => canApprove(entry) && !needsReview(entry),
  );

  const addTime = days =>
    openOverlay(EntryFormSheet, {
      employee: report.summary,
      draft: suggestShift(days, timeZone, Date.now()),
      entries,
    });

  return (
    <Screen
      title={report?.summary.name ?? 'Employee'}
      subtitle={isAdmin ? 'Hours and pay' : 'Hours and overtime'}
      headerContent={<DatesStepper {...reportDates} />}
      actions={
        canAddTime && (
          <HeaderButton
            isMain
            icon={Plus}
            label="Add time"
            onPress={() => addTime(report.days)}
          />
        )
      }
      footer={
        isAdmin &&
        unflaggedEntries.length > 0 && (
          <Button
            icon={CheckCheck}
            label={`Approve ${unflaggedEntries.length} unflagged`}
            isLoading={isApproving}
            onPress={() => approveEntries(unflaggedEntries)}
          />
        )
      }
      query={query}
      isScrollable={false}>
      {data => (
        <EmployeeDays
          {...data}
          onAddTime={canAddTime ? addTime : undefined}
          onRefresh={query.refetch}
        />
      )}
    </Screen>
  );
};

export default EmployeePeriodScreen;
