import {FormScreen, TextField} from '~components';
import TimeEntryFields from '~components/time/TimeEntryFields';
import useTimeEntryForm from '~hooks/time/useTimeEntryForm';

/** Adds a manual entry, or corrects one of the employee's own. */
const TimeEntryFormScreen = ({route}) => {
  const entryId = route.params?.entryId;
  const {form, query, entries} = useTimeEntryForm(entryId);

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
