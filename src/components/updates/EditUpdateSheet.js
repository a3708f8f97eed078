import {FormSheet, TextField} from '~components';
import useSaveForm from '~hooks/useSaveForm';
import {useEditUpdateMutation} from '~services/updateService';

const EditUpdateSheet = ({update}) => {
  const [editUpdate] = useEditUpdateMutation();
  const form = useSaveForm({
    record: update,
    toFormValues: ({text}) => ({text}),
    onSave: (values, target) => editUpdate({...target, ...values}).unwrap(),
  });

  return (
    <FormSheet title="Edit update" form={form} successMessage="Update saved">
      <TextField
        name="text"
        label="Update"
        required={update.photoCount === 0 && 'Write something.'}
        multiline
      />
    </FormSheet>
  );
};

export default EditUpdateSheet;
