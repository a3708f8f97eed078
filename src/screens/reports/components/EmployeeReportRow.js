import {Avatar} from '~components';
import {formatMoney} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';
import {describeEmployeeStatus} from '../reportText';
import EmployeeBar from './EmployeeBar';
import EmployeeFigures from './EmployeeFigures';
import SummaryRow from './SummaryRow';

/** One employee of the report. With `maxSeconds` it has a bar of its own. */
const EmployeeReportRow = ({row, currency, maxSeconds, ...props}) => {
  const hasTime = row.workedSeconds > 0 || row.assignedSeconds > 0;
  const needsReview = row.flaggedEntryCount > 0 || row.hasLateChanges;
  const subtitle = joinDetails(
    !row.active && 'Inactive',
    row.hasLateChanges && 'Late time',
    describeEmployeeStatus(row),
  );

  return (
    <SummaryRow
      leading={<Avatar name={row.name} size={32} />}
      title={row.name}
      subtitle={subtitle || (hasTime ? '' : 'No time')}
      subtitleColor={needsReview ? 'warning' : 'textSecondary'}
      value={hasTime && row.totalPay && formatMoney(row.totalPay, currency)}
      {...props}>
      {hasTime && maxSeconds > 0 && (
        <EmployeeBar row={row} maxSeconds={maxSeconds} />
      )}
      {hasTime && <EmployeeFigures row={row} />}
    </SummaryRow>
  );
};

export default EmployeeReportRow;
