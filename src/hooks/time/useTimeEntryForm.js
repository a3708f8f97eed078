import {useDispatch, useSelector} from 'react-redux';
import {
  ENTRY_FIELD_NAMES,
  toEntryFields,
  toEntryFormValues,
} from '~components/time/TimeEntryFields';
import {suggestTimes} from '~domain/timeEntryRules';
import {getJobTarget} from '~domain/timers';
import useSaveForm from '~hooks/useSaveForm';
import {selectJobs} from '~redux/slices/jobsSlice';
import {submitAction} from '~redux/thunks/queue';
import {
  buildCreateEntryAction,
  buildUpdateEntryAction,
} from '~services/timeEntryService';
import useOwnTimeEntry from './useOwnTimeEntry';

/** The form that corrects the own entry `entryId`, or adds one, on `workOrderId` if given. */
const useTimeEntryForm = ({entryId, workOrderId}) => {
  const dispatch = useDispatch();
  const {query, entries, now} = useOwnTimeEntry(entryId);
  const job = useSelector(selectJobs).find(
    ({workOrder}) => workOrder.id === workOrderId,
  );

  const form = useSaveForm({
    record: query.data,
    fieldNames: ENTRY_FIELD_NAMES,
    toFormValues: entry =>
      toEntryFormValues(
        entry ?? {...suggestTimes(entries, now), ...(job && getJobTarget(job))},
      ),
    onSave: (values, {id, version}) => {
      const fields = toEntryFields(values);
      const action = entryId
        ? buildUpdateEntryAction({id, version}, fields)
        : buildCreateEntryAction(id, fields);
      return dispatch(submitAction(action));
    },
  });

  return {form, query, entries};
};

export default useTimeEntryForm;
