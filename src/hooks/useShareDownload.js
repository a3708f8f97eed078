import {useDispatch} from 'react-redux';
import {shareDownload} from '~redux/thunks/files';
import useAction from './useAction';

/** Returns [shareExport(download), isExporting], for the downloads that reportService builds. */
const useShareDownload = () => {
  const dispatch = useDispatch();
  return useAction(download => dispatch(shareDownload(download)));
};

export default useShareDownload;
