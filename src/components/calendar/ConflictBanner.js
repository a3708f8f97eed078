import {Banner} from '~components';
import {listConflicts} from '~domain/assignments';
import {getLocalDate} from '~domain/localDate';
import useCalendarWeek from '~hooks/calendar/useCalendarWeek';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import {describeConflicts} from '~utils/scheduleFormat';

/** Names what a saved assignment overlaps, if anything. */
const ConflictBanner = ({assignment}) => {
  const {id, employeeId, employeeName, start} = assignment;
  const {timeZone} = useCompany();
  const format = useFormat();
  const {data: calendar} = useCalendarWeek(getLocalDate(start, timeZone));
  const conflicts =
    calendar &&
    listConflicts(
      calendar,
      {id: employeeId, name: employeeName},
      {windows: [assignment], replacedAssignmentId: id},
      timeZone,
    );

  return (
    conflicts?.length > 0 && (
      <Banner tone="warning" message={describeConflicts(conflicts, format)} />
    )
  );
};

export default ConflictBanner;
