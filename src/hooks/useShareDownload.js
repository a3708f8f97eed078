import {useDispatch} from 'react-redux';
import {shareDownload} from '~redux/thunks/files';
import useAction from './useAction';

/** Returns [shareFile(download), isSharing], for the PDF and CSV downloads that the services build. */
const useShareDownload = () => {
  const dispatch = useDispatch();
  return useAction(download => dispatch(shareDownload(download)));
};

export default useShareDownload;
