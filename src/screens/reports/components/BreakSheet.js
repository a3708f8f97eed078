import {DateTimeField, FormSheet} from '~components';
import {suggestBreak} from '~domain/employeePeriod';
import useCommandId from '~hooks/useCommandId';
import useFormat from '~hooks/useFormat';
import useSaveForm from '~hooks/useSaveForm';
import {useInsertBreakMutation} from '~services/timeReviewService';
import ReasonField from './ReasonField';

const BreakSheet = ({entry}) => {
  const {formatDateTimeRange} = useFormat();
  const [insertBreak] = useInsertBreakMutation();
  const sendWithId = useCommandId();
  const form = useSaveForm({
    record: entry,
    toFormValues: record => ({...suggestBreak(record), editReason: ''}),
    // `id` is that of the new entry after the break.
    onSave: (values, {version}) =>
      sendWithId(values, id =>
        insertBreak({...values, id, entryId: entry.id, version}).unwrap(),
      ),
  });

  return (
    <FormSheet
      title="Unpaid break"
      subtitle={`Within ${formatDateTimeRange(entry.start, entry.end)}`}
      form={form}
      saveLabel="Insert break"
      successMessage="Break inserted">
      <DateTimeField name="start" label="Break start" />
      <DateTimeField name="end" label="Break end" />
      <ReasonField />
    </FormSheet>
  );
};

export default BreakSheet;
