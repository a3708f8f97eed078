import {useEffect, useRef} from 'react';
import {useDispatch} from 'react-redux';

import {useDevice} from '~providers/DeviceProvider';
import {enqueueAction} from '~redux/thunks/queue';
import {buildPostUpdateAction} from '~services/updateService';

import useMe from '~hooks/useMe';
import useSaveForm from '~hooks/useSaveForm';

/** The form of a new update. Closing it unsaved deletes its photos from the outbox. */
const useUpdateForm = ({projectId, workOrderId, subject}) => {
  const dispatch = useDispatch();
  const {fileStore} = useDevice();
  const author = useMe();
  const isQueuedRef = useRef(false);

  const form = useSaveForm({
    toFormValues: () => ({text: '', photos: []}),
    onSave: async ({text, photos}, {id}) => {
      const action = buildPostUpdateAction(
        {id, projectId, workOrderId, text},
        {photos, author, subject},
      );
      // Set first: the screen can close while the queue is being written.
      isQueuedRef.current = true;
      try {
        return await dispatch(enqueueAction(action));
      } catch (error) {
        isQueuedRef.current = false;
        throw error;
      }
    },
  });

  const {getValues} = form;
  useEffect(
    () => () => {
      if (!isQueuedRef.current) {
        Promise.allSettled(
          getValues('photos').map(({file}) => fileStore.remove(file.path)),
        );
      }
    },
    [fileStore, getValues],
  );

  return form;
};

export default useUpdateForm;
