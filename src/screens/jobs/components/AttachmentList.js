import Download from 'lucide-react-native/icons/download';
import {Chip, Row} from '~components';
import getFileIcon from '~components/workOrders/getFileIcon';
import useOpenAttachment from '~hooks/workOrders/useOpenAttachment';

const AttachmentChip = ({attachment}) => {
  const [openAttachment, isOpening] = useOpenAttachment(attachment);

  return (
    <Chip
      icon={isOpening ? Download : getFileIcon(attachment.mimeType)}
      label={attachment.fileName}
      aria-busy={isOpening}
      onPress={openAttachment}
    />
  );
};

/** A chip for each attachment, which opens it in the system's viewer. */
const AttachmentList = ({attachments}) =>
  attachments.length > 0 && (
    <Row wrap>
      {attachments.map(attachment => (
        <AttachmentChip key={attachment.id} attachment={attachment} />
      ))}
    </Row>
  );

export default AttachmentList;
