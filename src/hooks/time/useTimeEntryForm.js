import {useDispatch} from 'react-redux';
import {
  ENTRY_FIELD_NAMES,
  findRemainderToDelete,
  toEntryFields,
  toEntryFormValues,
} from '~components/time/TimeEntryFields';
import {suggestTimes} from '~domain/timeEntryRules';
import useIsOffline from '~hooks/useIsOffline';
import useSaveForm from '~hooks/useSaveForm';
import {submitAction} from '~redux/thunks/queue';
import {
  buildCreateEntryAction,
  buildDeleteEntryAction,
  buildUpdateEntryAction,
} from '~services/timeEntryService';
import useOwnTimeEntry from './useOwnTimeEntry';

/** The form that corrects the own entry `entryId`, or adds one. */
const useTimeEntryForm = entryId => {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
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
    afterSave: async (_, values) => {
      const remainder = findRemainderToDelete(values, {
        entries,
        original: query.data,
      });
      if (remainder) {
        const {editReason} = values;
        await dispatch(
          submitAction(
            buildDeleteEntryAction(remainder, {editReason, isOffline}),
          ),
        );
      }
    },
  });

  return {form, query, entries};
};

export default useTimeEntryForm;
