import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash';
import {Button, HeaderMenu, Row, Screen} from '~components';
import EmailSheet from '~components/emails/EmailSheet';
import EmailStatus from '~components/emails/EmailStatus';
import {canSign} from '~domain/documents';
import useDocument from '~hooks/documents/useDocument';
import useDocumentActions from '~hooks/documents/useDocumentActions';
import useOverlay from '~hooks/useOverlay';
import useRole from '~hooks/useRole';
import {useEmailDocumentMutation} from '~services/documentService';
import {getQueryData} from '~utils/queryResult';
import DocumentStatusBanner from './components/DocumentStatusBanner';
import DocumentText from './components/DocumentText';
import SignatureCard from './components/SignatureCard';

const DocumentDetailScreen = ({navigation, route}) => {
  const {documentId} = route.params;
  const query = useDocument(documentId);
  const document = getQueryData(query);
  const actions = useDocumentActions(document);
  const {isOffice} = useRole();
  const openOverlay = useOverlay();
  const [emailDocument] = useEmailDocumentMutation();

  const openEmailSheet = () =>
    openOverlay(EmailSheet, {
      title: 'Email signed PDF',
      subtitle: document.title,
      defaultRecipient: document.clientEmail,
      onSend: email => emailDocument({documentId, ...email}).unwrap(),
      onShare: actions.sharePdf,
    });

  const renderMenu = ({title, signature, archivedAt}) =>
    isOffice &&
    !signature &&
    !archivedAt && (
      <HeaderMenu
        title={title}
        actions={[
          {
            label: 'Edit',
            icon: Pencil,
            onPress: () => navigation.navigate('DocumentForm', {documentId}),
          },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: actions.confirmAndDelete,
          },
        ]}
      />
    );

  const renderFooter = ({status, archivedAt, isUnsent}) => {
    if (archivedAt) {
      return (
        <Button
          icon={ArchiveRestore}
          label="Restore"
          isLoading={actions.isRestoring}
          onPress={actions.restoreFromArchive}
        />
      );
    }
    if (status === 'draft') {
      return (
        <Button
          icon={Send}
          label="Send for signature"
          isLoading={actions.isSending}
          onPress={actions.sendForSignature}
        />
      );
    }
    if (canSign(document)) {
      return (
        <Button
          icon={Signature}
          label="Collect signature"
          onPress={() => navigation.navigate('Signature', {documentId})}
        />
      );
    }
    // The server makes the PDF, so it needs the signature first.
    return (
      <Row gap="md">
        <Button
          fill
          variant={isOffice ? 'secondary' : 'primary'}
          icon={Share}
          label="Share PDF"
          disabled={isUnsent}
          isLoading={actions.isSharing}
          onPress={actions.sharePdf}
        />
        {isOffice && (
          <Button
            fill
            icon={Mail}
            label="Email PDF"
            disabled={isUnsent}
            onPress={openEmailSheet}
          />
        )}
      </Row>
    );
  };

  return (
    <Screen
      title={document?.title ?? 'Document'}
      subtitle={document?.projectName}
      query={query}
      skeleton="cards"
      actions={renderMenu}
      footer={renderFooter}>
      {({signature}) => (
        <>
          <DocumentStatusBanner document={document} />
          {isOffice && signature && (
            <EmailStatus referenceId={documentId} onRetry={openEmailSheet} />
          )}
          <DocumentText document={document} />
          {signature && <SignatureCard signature={signature} />}
        </>
      )}
    </Screen>
  );
};

export default DocumentDetailScreen;
