import {useDispatch, useSelector} from 'react-redux';

import {FormScreen, TextField} from '~components';
import TimeEntryFields, {
  ENTRY_FIELD_NAMES,
  toEntryFields,
  toEntryFormValues,
} from '~components/time/TimeEntryFields';
import {suggestTimes} from '~domain/timeEntryRules';
import {getJobTarget} from '~domain/timers';
import useOwnTimeEntry from '~hooks/time/useOwnTimeEntry';
import useSaveForm from '~hooks/useSaveForm';
import {selectJobs} from '~redux/slices/jobsSlice';
import {submitAction} from '~redux/thunks/queue';
import {
  buildCreateEntryAction,
  buildUpdateEntryAction,
} from '~services/timeEntryService';

/** Adds a manual entry, or corrects one of the employee's own. */
const TimeEntryFormScreen = ({route}) => {
  const {entryId, workOrderId} = route.params ?? {};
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

  return (
    <FormScreen
      title={entryId ? 'Correct time' : 'Add time'}
      form={form}
      query={entryId && query}
      successMessage={entryId ? 'Time corrected' : 'Time added'}>
      <TimeEntryFields entries={entries} original={query.data} />
      {Boolean(entryId) && (
        <TextField
          name="editReason"
          label="Reason for the change"
          required="Say why, for the office."
        />
      )}
    </FormScreen>
  );
};

export default TimeEntryFormScreen;
