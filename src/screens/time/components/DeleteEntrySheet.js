import Trash from 'lucide-react-native/icons/trash';
import {useDispatch} from 'react-redux';
import {FormSheet, TextField} from '~components';
import useFormat from '~hooks/useFormat';
import useIsOffline from '~hooks/useIsOffline';
import useSaveForm from '~hooks/useSaveForm';
import {submitAction} from '~redux/thunks/queue';
import {buildDeleteEntryAction} from '~services/timeEntryService';
import {joinDetails} from '~utils/textFormat';
import {getTargetTitle} from '~utils/timeLabels';

const DeleteEntrySheet = ({entry}) => {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const {formatDateTimeRange} = useFormat();
  const form = useSaveForm({
    toFormValues: () => ({editReason: ''}),
    onSave: ({editReason}) =>
      dispatch(
        submitAction(buildDeleteEntryAction(entry, {editReason, isOffline})),
      ),
  });

  return (
    <FormSheet
      title="Delete this entry?"
      subtitle={joinDetails(
        getTargetTitle(entry),
        formatDateTimeRange(entry.start, entry.end),
      )}
      form={form}
      saveLabel="Delete entry"
      isDestructive
      saveIcon={Trash}
      successMessage="Entry deleted">
      <TextField
        name="editReason"
        label="Reason"
        required="Say why, for the office."
        hint="Deleted time isn’t paid and can’t be restored."
      />
    </FormSheet>
  );
};

export default DeleteEntrySheet;
