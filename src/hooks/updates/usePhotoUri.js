import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import useIsOffline from '~hooks/useIsOffline';
import {useDevice} from '~providers/DeviceProvider';
import {fetchCachedFile} from '~redux/thunks/files';

/**
 * Returns `{uri, hasFailed}` for a photo of `listPhotos`. It is downloaded only
 * once, and a failed download is repeated on reconnection.
 */
const usePhotoUri = ({id, url, name, type, file}) => {
  const dispatch = useDispatch();
  const {fileStore} = useDevice();
  const isOffline = useIsOffline();
  const [download, setDownload] = useState({});

  useEffect(() => {
    if (url) {
      dispatch(fetchCachedFile({id, url, name, type})).then(
        ({path}) => setDownload({path}),
        () => setDownload({hasFailed: true}),
      );
    }
  }, [dispatch, id, url, name, type, isOffline]);

  const path = file?.path ?? download.path;
  return {uri: path && fileStore.getUri(path), hasFailed: download.hasFailed};
};

export default usePhotoUri;
