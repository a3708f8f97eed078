import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {buildWindows} from '~domain/assignmentWindows';
import useCompany from '~hooks/useCompany';
import useSaveForm from '~hooks/useSaveForm';
import {submitAction} from '~redux/thunks/queue';
import useAvailability from './useAvailability';

/**
 * The form behind the assign and move sheets: a schedule and `employeeIds`.
 * Saving confirms an overlap only if its `conflicts` are on screen.
 *
 * @param {object} options
 * @param {object} options.defaultValues
 * @param {(choice: {employees: object[], windows: object[], confirmOverlap: boolean}) => object} options.buildAction
 * @param {string} [options.replacedAssignmentId] The assignment being moved.
 * @param {(current: object) => void} [options.onStale] Receives the server's version.
 */
const useScheduleForm = ({
  defaultValues,
  buildAction,
  replacedAssignmentId,
  onStale,
}) => {
  const dispatch = useDispatch();
  const {timeZone} = useCompany();
  // The server's conflicts for one choice, which may be newer than its availability.
  const [refusal, setRefusal] = useState(null);
  // Once saved, the assignment would show as its own conflict until the sheet has closed.
  const [submittedAvailability, setSubmittedAvailability] = useState(null);
  const form = useSaveForm({
    toFormValues: () => defaultValues,
    onSave: () => submitChoice(),
    fieldNames: {end: 'endTime'},
  });

  const values = form.watch();
  const windows = buildWindows(values, timeZone);
  const latestAvailability = useAvailability({windows, replacedAssignmentId});
  const availability = submittedAvailability ?? latestAvailability;
  const chosen = (availability.data ?? []).filter(({employeeId}) =>
    values.employeeIds.includes(employeeId),
  );
  const currentAvailabilities = availability.isCurrent ? chosen : [];
  const choiceKey = JSON.stringify([windows, values.employeeIds]);
  const conflicts =
    refusal?.choiceKey === choiceKey
      ? refusal.conflicts
      : currentAvailabilities.flatMap(item => item.conflicts);
  const employees = chosen.map(item => ({
    id: item.employeeId,
    name: item.name,
  }));

  const submitChoice = async () => {
    const confirmOverlap = conflicts.length > 0;
    setSubmittedAvailability(availability);
    try {
      const action = buildAction({employees, windows, confirmOverlap});
      return {...(await dispatch(submitAction(action))), employees};
    } catch (error) {
      setSubmittedAvailability(null);
      if (error.code === 'assignment_overlap') {
        setRefusal({choiceKey, conflicts: error.conflicts});
      } else if (error.code === 'stale_version') {
        onStale(error.current);
      } else {
        throw error;
      }
      return false;
    }
  };

  return {
    form,
    values,
    windows,
    availability,
    conflicts,
    overtimes: currentAvailabilities.filter(
      item => item.addedOvertimeSeconds > 0,
    ),
  };
};

export default useScheduleForm;
