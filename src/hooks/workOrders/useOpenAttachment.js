import {useDispatch} from 'react-redux';
import useAction from '~hooks/useAction';
import {useDevice} from '~providers/DeviceProvider';
import {fetchCachedFile} from '~redux/thunks/files';
import {toCachedFile} from '~services/workOrderService';

/** Returns [openAttachment, isOpening]. The file is downloaded once, and then opens offline. */
const useOpenAttachment = attachment => {
  const dispatch = useDispatch();
  const {fileSharer} = useDevice();

  return useAction(async () =>
    fileSharer.openFile(
      await dispatch(fetchCachedFile(toCachedFile(attachment))),
    ),
  );
};

export default useOpenAttachment;
