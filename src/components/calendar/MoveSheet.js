import isEqual from 'lodash-es/isEqual';
import pick from 'lodash-es/pick';
import {useState} from 'react';
import {isCancelled} from '~domain/assignments';
import {getSchedule} from '~domain/assignmentWindows';
import {showChangeToast} from '~hooks/calendar/useAssignmentActions';
import useScheduleForm from '~hooks/calendar/useScheduleForm';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import {createLocalError} from '~services/apiError';
import {buildMoveAction} from '~services/scheduleService';
import {describeStaleAssignment} from '~utils/scheduleFormat';
import {getFirstName, joinDetails} from '~utils/textFormat';
import {showToast} from '~utils/toast';
import CrewField from './CrewField';
import ScheduleSheet from './ScheduleSheet';
import WindowFields from './WindowFields';

/** Changes an assignment's window, its employee or both. `isReassigning` starts with nobody picked. */
const MoveSheet = ({assignment: opened, isReassigning, close}) => {
  const {timeZone} = useCompany();
  const format = useFormat();
  // The version that the user has been shown: a live change does not replace it unseen.
  const [assignment, setAssignment] = useState(opened);
  const staleMessage =
    assignment !== opened && describeStaleAssignment(assignment, format);

  const showServerVersion = current => {
    if (isCancelled(current)) {
      showToast(describeStaleAssignment(current, format), {type: 'error'});
      close();
    } else {
      setAssignment(current);
    }
  };

  const hasSameSchedule = window =>
    isEqual(getSchedule(window, timeZone), getSchedule(assignment, timeZone));

  const buildAction = ({employees: [employee], windows, confirmOverlap}) => {
    if (windows.length > 1) {
      throw createLocalError('crosses_midnight');
    }
    // Rebuilding an unchanged window could pick the other of a repeated hour.
    const window = hasSameSchedule(windows[0])
      ? pick(assignment, 'start', 'end')
      : windows[0];
    return buildMoveAction({assignment, employee, window, confirmOverlap});
  };

  const schedule = useScheduleForm({
    defaultValues: {
      employeeIds: isReassigning ? [] : [opened.employeeId],
      ...getSchedule(opened, timeZone),
    },
    replacedAssignmentId: opened.id,
    onStale: showServerVersion,
    buildAction,
  });
  const isSameEmployee = schedule.values.employeeIds[0] === opened.employeeId;

  const reportMove = result =>
    showChangeToast(
      isSameEmployee
        ? 'Assignment moved'
        : `Reassigned to ${getFirstName(result.employees[0].name)}`,
      result,
    );

  return (
    <ScheduleSheet
      title={isReassigning ? 'Reassign' : 'Move or reassign'}
      subtitle={joinDetails(opened.workOrderTitle, opened.projectName)}
      verb={isSameEmployee ? 'Move' : 'Reassign'}
      notice={staleMessage}
      isDisabled={isSameEmployee && schedule.windows.every(hasSameSchedule)}
      schedule={schedule}
      onSaved={reportMove}
      close={close}>
      <WindowFields schedule={schedule} />
      <CrewField isSingle label="Person" schedule={schedule} />
    </ScheduleSheet>
  );
};

export default MoveSheet;
