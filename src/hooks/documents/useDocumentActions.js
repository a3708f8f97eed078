import {useNavigation} from '@react-navigation/native';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import useShareDownload from '~hooks/useShareDownload';
import {
  buildPdfDownload,
  useDeleteDocumentMutation,
  useRequestSignatureMutation,
  useRestoreDocumentMutation,
} from '~services/documentService';
import {showToast} from '~utils/toast';

const useDocumentActions = document => {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const [deleteDocument] = useDeleteDocumentMutation();
  const [restoreDocument] = useRestoreDocumentMutation();
  const [requestSignature] = useRequestSignatureMutation();

  const [sendForSignature, isSending] = useAction(async () => {
    await requestSignature(document.id).unwrap();
    showToast('Sent for signature', {
      detail: 'The crew can collect it on any job of this project.',
    });
  });

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete “${document.title}”?`,
      message:
        document.status === 'draft'
          ? 'This can’t be undone.'
          : 'It was sent for signature, so it’s archived instead. A signature that a phone already holds is still kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      const {outcome} = await deleteDocument(document.id).unwrap();
      showToast(
        outcome === 'archived' ? 'Document archived' : 'Document deleted',
      );
      navigation.goBack();
    }
  });

  const [restoreFromArchive, isRestoring] = useAction(async () => {
    await restoreDocument(document.id).unwrap();
    showToast('Document restored');
  });

  const [shareFile, isSharing] = useShareDownload();
  const sharePdf = () => shareFile(buildPdfDownload(document));

  return {
    sendForSignature,
    isSending,
    confirmAndDelete,
    restoreFromArchive,
    isRestoring,
    sharePdf,
    isSharing,
  };
};

export default useDocumentActions;
