import {useDispatch} from 'react-redux';
import useMe from '~hooks/useMe';
import usePickedFiles from '~hooks/usePickedFiles';
import useSaveForm from '~hooks/useSaveForm';
import {enqueueAction} from '~redux/thunks/queue';
import {buildPostUpdateAction} from '~services/updateService';

/** The form of a new update. */
const useUpdateForm = ({projectId, workOrderId, subject}) => {
  const dispatch = useDispatch();
  const author = useMe();
  const queueFiles = usePickedFiles(() =>
    form.getValues('photos').map(({file}) => file),
  );

  const form = useSaveForm({
    toFormValues: () => ({text: '', photos: []}),
    onSave: ({text, photos}, {id}) => {
      const action = buildPostUpdateAction(
        {id, projectId, workOrderId, text},
        {photos, author, subject},
      );
      return queueFiles(() => dispatch(enqueueAction(action)));
    },
  });

  return form;
};

export default useUpdateForm;
