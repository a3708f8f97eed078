import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~utils/textFormat';
import DocumentBadge from './DocumentBadge';

const DocumentRow = ({document}) => {
  const navigation = useNavigation();
  const {formatDate} = useFormat();
  const {id, title, signature, isUnsent, requestedAt, createdAt} = document;

  const describeState = () => {
    if (signature) {
      return joinDetails(
        signature.signerName,
        isUnsent ? 'Waiting to sync' : formatDate(signature.signedAt),
      );
    }
    return requestedAt
      ? `Sent ${formatDate(requestedAt)}`
      : `Created ${formatDate(createdAt)}`;
  };

  return (
    <ListRow
      title={title}
      subtitle={describeState()}
      subtitleLines={2}
      trailing={<DocumentBadge document={document} />}
      onPress={() => navigation.navigate('DocumentDetail', {documentId: id})}
    />
  );
};

export default DocumentRow;
