import {ActivityIndicator} from 'react-native';
import {useSelector} from 'react-redux';
import {AddRow, Group, ListRow, ProgressBar, SectionHeader} from '~components';
import getFileIcon from '~components/workOrders/getFileIcon';
import useFormat from '~hooks/useFormat';
import useIsOffline from '~hooks/useIsOffline';
import useAttachmentPicker from '~hooks/workOrders/useAttachmentPicker';
import {
  usePendingUploads,
  useQueueUploads,
} from '~hooks/workOrders/useAttachmentUploads';
import useOpenAttachment from '~hooks/workOrders/useOpenAttachment';
import {selectUploadProgress} from '~redux/slices/pendingActionsSlice';
import PickRefusal from './PickRefusal';

const AttachmentRow = ({attachment}) => {
  const {formatDate} = useFormat();
  const [openAttachment, isOpening] = useOpenAttachment(attachment);

  return (
    <ListRow
      icon={getFileIcon(attachment.mimeType)}
      title={attachment.fileName}
      subtitle={`Added ${formatDate(attachment.createdAt)}`}
      trailing={isOpening && <ActivityIndicator aria-label="Opening" />}
      hasChevron={!isOpening}
      onPress={openAttachment}
    />
  );
};

const UploadRow = ({action: {id, payload}}) => {
  const progress = useSelector(state => selectUploadProgress(state, id));

  return (
    <ListRow
      icon={getFileIcon(payload.mimeType)}
      iconTone="neutral"
      title={payload.fileName}
      subtitle={useIsOffline() ? 'Uploads when you’re online' : 'Uploading…'}>
      <ProgressBar value={progress} label={`Upload of ${payload.fileName}`} />
    </ListRow>
  );
};

const WorkOrderAttachments = ({workOrder}) => {
  const uploads = usePendingUploads(workOrder);
  const queueUploads = useQueueUploads();
  const {openSourceMenu, refusal} = useAttachmentPicker(files =>
    queueUploads(workOrder.id, files),
  );

  return (
    <>
      <SectionHeader title="Attachments" />
      <Group>
        {workOrder.attachments.map(attachment => (
          <AttachmentRow key={attachment.id} attachment={attachment} />
        ))}
        {uploads.map(action => (
          <UploadRow key={action.id} action={action} />
        ))}
        <AddRow label="Add attachment" onPress={openSourceMenu} />
      </Group>
      <PickRefusal refusal={refusal} />
    </>
  );
};

export default WorkOrderAttachments;
