import {useDispatch} from 'react-redux';
import useConfirm from '~hooks/useConfirm';
import useFormat from '~hooks/useFormat';
import {submitAction} from '~redux/thunks/queue';
import {
  buildCancelAction,
  buildMoveAction,
  buildShiftAction,
} from '~services/scheduleService';
import {formatCount} from '~utils/numberFormat';
import {
  describeConflicts,
  describeStaleAssignment,
} from '~utils/scheduleFormat';
import {getFirstName} from '~utils/textFormat';
import {showErrorToast, showToast} from '~utils/toast';

/** Reports a change that `submitAction` sent or queued. */
export const showChangeToast = (message, {isQueued}) =>
  showToast(message, {
    detail: isQueued ? 'It will be sent when you’re back online.' : undefined,
  });

/** Returns the changes that ask through dialogs. Each resolves to whether it was made. */
const useAssignmentActions = () => {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const format = useFormat();

  const askToOverlap = conflicts =>
    askConfirmation({
      title: 'Schedule conflict',
      message: describeConflicts(conflicts, format, {hasDates: true}),
      confirmLabel: 'Move anyway',
    });

  const submitChange = async (buildAction, confirmOverlap = false) => {
    try {
      return await dispatch(submitAction(buildAction(confirmOverlap)));
    } catch (error) {
      if (error.code === 'assignment_overlap') {
        const isConfirmed = await askToOverlap(error.conflicts);
        return isConfirmed && submitChange(buildAction, true);
      }
      if (error.code === 'stale_version') {
        const detail = describeStaleAssignment(error.current, format);
        showToast('Your change wasn’t saved', {type: 'error', detail});
      } else {
        showErrorToast(error);
      }
      return false;
    }
  };

  const reportChange = (message, result) => {
    if (result) {
      showChangeToast(message, result);
    }
    return Boolean(result);
  };

  /** `knownConflicts` are asked about first, as a queued change gets no answer. */
  const moveAssignment = async (move, knownConflicts) => {
    const {assignment, employee, window} = move;
    const hasConflicts = knownConflicts.length > 0;
    if (hasConflicts && !(await askToOverlap(knownConflicts))) {
      return false;
    }
    return reportChange(
      employee.id === assignment.employeeId
        ? `Moved to ${format.formatDateTime(window.start)}`
        : `Reassigned to ${getFirstName(employee.name)}`,
      await submitChange(
        confirmOverlap => buildMoveAction({...move, confirmOverlap}),
        hasConflicts,
      ),
    );
  };

  const shiftAssignments = async moves =>
    reportChange(
      `${formatCount(moves.length, 'assignment')} moved`,
      await submitChange(confirmOverlap =>
        buildShiftAction({moves, confirmOverlap}),
      ),
    );

  const cancelAssignments = async assignments => {
    const [{workOrderTitle, employeeId, employeeName, start, end}] =
      assignments;
    const isSingle = assignments.length === 1;
    const subject = isSingle
      ? 'assignment'
      : `${assignments.length} assignments`;
    const hasOneEmployee = assignments.every(
      other => other.employeeId === employeeId,
    );
    const isConfirmed = await askConfirmation({
      title: hasOneEmployee
        ? `Cancel ${getFirstName(employeeName)}’s ${subject}?`
        : `Cancel ${subject}?`,
      message: isSingle
        ? `${workOrderTitle}, ${format.formatDateTimeRange(start, end)}.`
        : 'Other assignments stay as they are.',
      confirmLabel: `Cancel ${subject}`,
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    let result = isConfirmed;
    for (const assignment of assignments) {
      result =
        result && (await submitChange(() => buildCancelAction(assignment)));
    }
    return reportChange(
      isSingle ? 'Assignment cancelled' : `${subject} cancelled`,
      result,
    );
  };

  return {moveAssignment, shiftAssignments, cancelAssignments};
};

export default useAssignmentActions;
