import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Signature from 'lucide-react-native/icons/signature';
import {Banner} from '~components';
import useRole from '~hooks/useRole';

const COPY_MESSAGES = {
  edited:
    'Signed copy. The client signed this text before a later edit reached the phone.',
  deleted:
    'Signed copy. The client signed this text before its deletion reached the phone.',
  already_signed:
    'Signed copy. This is a second signature; the original has the first.',
};

const BANNERS_BY_STATUS = {
  draft: {
    tone: 'neutral',
    icon: PencilLine,
    message: 'Draft. Only the office can see it.',
  },
  awaiting_signature: {
    tone: 'warning',
    icon: Signature,
    message: 'Awaiting the client’s signature.',
  },
  signed: {tone: 'success', message: 'Signed'},
};

const DocumentStatusBanner = ({document}) => {
  const navigation = useNavigation();
  const {isOffice} = useRole();
  const {status, archivedAt, isUnsent, copyReason, originalId} = document;

  if (archivedAt) {
    return (
      <Banner
        tone="neutral"
        icon={Archive}
        message="Archived. The crew can’t see it."
      />
    );
  }
  if (isUnsent) {
    return <Banner icon={CloudUpload} message="Signed, and waiting to sync." />;
  }
  if (copyReason) {
    const openOriginal = () =>
      navigation.push('DocumentDetail', {documentId: originalId});
    return (
      <Banner
        message={COPY_MESSAGES[copyReason]}
        action={isOffice && {label: 'Open the original', onPress: openOriginal}}
      />
    );
  }
  return <Banner {...BANNERS_BY_STATUS[status]} />;
};

export default DocumentStatusBanner;
