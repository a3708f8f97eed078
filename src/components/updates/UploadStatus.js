import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useSelector} from 'react-redux';
import {IconText, ProgressBar, Stack} from '~components';
import useIsOffline from '~hooks/useIsOffline';
import {selectUploadProgress} from '~redux/slices/pendingActionsSlice';

/** The state of the queued action `actionId`. Only this renders as its upload advances. */
const UploadStatus = ({actionId}) => {
  const isOffline = useIsOffline();
  const progress = useSelector(state => selectUploadProgress(state, actionId));

  if (progress === null || isOffline) {
    return <IconText icon={CloudUpload}>Waiting to sync</IconText>;
  }
  return (
    <Stack gap="xs">
      <IconText icon={CloudUpload}>
        {`Uploading ${Math.round(progress * 100)}%`}
      </IconText>
      <ProgressBar value={progress} label="Upload progress" />
    </Stack>
  );
};

export default UploadStatus;
