import Trash from 'lucide-react-native/icons/trash';
import {useDispatch} from 'react-redux';
import {Button, FormSheet, TextField} from '~components';
import QuantityField from '~components/quotes/QuantityField';
import {MAX_TEXT_LENGTH} from '~domain/limits';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import useQueuedForm from '~hooks/useQueuedForm';
import {enqueueAction} from '~redux/thunks/queue';
import {
  buildDeleteRequirementAction,
  buildSaveRequirementAction,
} from '~services/requirementService';
import {showToast} from '~utils/toast';

const toFormValues = ({description = '', quantity = '1', notes = ''} = {}) => ({
  description,
  quantity,
  notes,
});

const RequirementSheet = ({contactId, requirement, close}) => {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const form = useQueuedForm({
    record: requirement,
    toFormValues,
    buildAction: (values, target) =>
      buildSaveRequirementAction(values, {...target, contactId}),
  });

  const [removeRequirement] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Remove this requirement?',
      message: requirement.description,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(enqueueAction(buildDeleteRequirementAction(requirement)));
      showToast('Requirement removed');
      close();
    }
  });

  return (
    <FormSheet
      title={requirement ? 'Edit requirement' : 'New requirement'}
      form={form}>
      <TextField
        name="description"
        label="Description"
        maxLength={MAX_TEXT_LENGTH}
        required="Say what the client needs."
      />
      <QuantityField />
      <TextField
        name="notes"
        label="Notes"
        hint="For your team. They don’t appear on the quote."
        multiline
      />
      {requirement && (
        <Button
          variant="danger"
          isCompact
          icon={Trash}
          label="Remove requirement"
          onPress={removeRequirement}
        />
      )}
    </FormSheet>
  );
};

export default RequirementSheet;
