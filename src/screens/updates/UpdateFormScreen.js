import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {FormScreen, TextField} from '~components';
import useUpdateForm from '~hooks/updates/useUpdateForm';
import PhotosField from './components/PhotosField';

const validateContent = (text, {photos}) =>
  Boolean(text.trim() || photos.length) || 'Write something or add a photo.';

/** `subject` names the work order, or the project if there is no `workOrderId`. */
const UpdateFormScreen = ({route}) => {
  const {workOrderId, subject} = route.params;
  const {form, discardDraft} = useUpdateForm(route.params);
  // The form shows again while the picker resizes, and a post would leave those photos out.
  const [isPicking, setIsPicking] = useState(false);

  const revalidateText = () =>
    form.getFieldState('text').invalid && form.trigger('text');

  return (
    <FormScreen
      title="Add update"
      subtitle={subject}
      form={{...form, isSaving: form.isSaving || isPicking}}
      onDiscard={discardDraft}
      saveLabel="Post update"
      saveIcon={Send}
      successMessage="Update saved">
      <TextField
        name="text"
        label="Update"
        placeholder="What’s done? Any problems?"
        hint={
          workOrderId
            ? 'The office and this job’s crew can see it.'
            : 'The office and every crew on this project can see it.'
        }
        multiline
        validate={validateContent}
      />
      <PhotosField
        name="photos"
        onAdd={revalidateText}
        onPickingChange={setIsPicking}
      />
    </FormScreen>
  );
};

export default UpdateFormScreen;
