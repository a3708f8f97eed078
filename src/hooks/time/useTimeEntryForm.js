import {useDispatch} from 'react-redux';
import {
  ENTRY_FIELD_NAMES,
  toEntryFields,
  toEntryFormValues,
} from '~components/time/TimeEntryFields';
import {suggestTimes} from '~domain/timeEntryRules';
import useSaveForm from '~hooks/useSaveForm';
import {submitAction} from '~redux/thunks/queue';
import {
  buildCreateEntryAction,
  buildUpdateEntryAction,
} from '~services/timeEntryService';
import useOwnTimeEntry from './useOwnTimeEntry';

/** The form that corrects the own entry `entryId`, or adds one. */
const useTimeEntryForm = entryId => {
  const dispatch = useDispatch();
  const {query, entries, now} = useOwnTimeEntry(entryId);

  const form = useSaveForm({
    record: query.data,
    fieldNames: ENTRY_FIELD_NAMES,
    toFormValues: entry =>
      toEntryFormValues(entry ?? suggestTimes(entries, now)),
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
