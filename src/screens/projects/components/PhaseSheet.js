import Trash from 'lucide-react-native/icons/trash';
import {Button, DateField, FieldRow, FormSheet, TextField} from '~components';
import {getNextPhaseDate} from '~domain/projects';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import useSaveForm from '~hooks/useSaveForm';
import useToday from '~hooks/useToday';
import {
  useCreatePhaseMutation,
  useDeletePhaseMutation,
  useUpdatePhaseMutation,
} from '~services/projectService';
import {showToast} from '~utils/toast';

const validateEnd = (end, {start}) =>
  end < start && 'This is before the start.';

/** Edits `phase`, or adds one to the end of `project`'s plan. */
const PhaseSheet = ({project, phase, close}) => {
  const askConfirmation = useConfirm();
  const nextDate = getNextPhaseDate(project.phases, useToday());
  const [createPhase] = useCreatePhaseMutation();
  const [updatePhase] = useUpdatePhaseMutation();
  const [requestDeletion] = useDeletePhaseMutation();

  const form = useSaveForm({
    record: phase,
    toFormValues: ({name = '', start = nextDate, end = nextDate} = {}) => ({
      name,
      start,
      end,
    }),
    onCreate: (values, id) =>
      createPhase({id, projectId: project.id, ...values}).unwrap(),
    onSave: (values, target) => updatePhase({...target, ...values}).unwrap(),
  });

  const keepEndAfter = start => {
    if (form.getValues('end') < start) {
      form.setValue('end', start, {shouldDirty: true, shouldValidate: true});
    }
  };

  const [deletePhase] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${phase.name}?`,
      message: 'The project’s work orders stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await requestDeletion(phase.id).unwrap();
      showToast(`${phase.name} deleted`);
      close();
    }
  });

  return (
    <FormSheet
      title={phase ? 'Edit phase' : 'New phase'}
      subtitle={project.name}
      form={form}
      successMessage="Phase saved">
      <TextField name="name" label="Phase name" required autoFocus={!phase} />
      <FieldRow>
        <DateField name="start" label="Start" onChange={keepEndAfter} />
        <DateField
          name="end"
          label="End"
          minimumDate={form.watch('start')}
          validate={validateEnd}
        />
      </FieldRow>
      {phase && (
        <Button
          isCompact
          variant="danger"
          icon={Trash}
          label="Delete phase"
          onPress={deletePhase}
        />
      )}
    </FormSheet>
  );
};

export default PhaseSheet;
