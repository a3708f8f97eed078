import {useNavigation} from '@react-navigation/native';
import useAction from '~hooks/useAction';
import useCommandId from '~hooks/useCommandId';
import useConfirm from '~hooks/useConfirm';
import useShareDownload from '~hooks/useShareDownload';
import {
  buildQuoteDownload,
  useDeleteQuoteMutation,
  useRunQuoteActionMutation,
} from '~services/quoteService';
import {showToast} from '~utils/toast';

// None of these can be undone, so each is confirmed.
const STATUS_CHANGES = {
  'mark-sent': {
    result: 'sent',
    message:
      'A sent quote can’t be edited. You can still revise it, which makes a new draft.',
    confirmLabel: 'Mark as sent',
  },
  accept: {
    result: 'accepted',
    message: 'You can then turn it into a project.',
    confirmLabel: 'Mark as accepted',
  },
  decline: {
    result: 'declined',
    message: 'It stays on record, and you can duplicate it later.',
    confirmLabel: 'Mark as declined',
  },
};

/** Returns the functions that move `quote` on, copy, share and delete it. */
const useQuoteActions = quote => {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const [runQuoteAction] = useRunQuoteActionMutation();
  const [requestDeletion] = useDeleteQuoteMutation();
  const sendWithId = useCommandId();

  const [changeStatus] = useAction(async action => {
    const {result, ...confirmation} = STATUS_CHANGES[action];
    if (
      await askConfirmation({
        title: `Mark ${quote.number} as ${result}?`,
        ...confirmation,
      })
    ) {
      await runQuoteAction({quoteId: quote.id, action}).unwrap();
      showToast(`${quote.number} marked as ${result}`);
    }
  });

  const openCopy = async (action, contactId) => {
    const draft = await sendWithId([quote.id, action, contactId], id =>
      runQuoteAction({
        quoteId: quote.id,
        action,
        data: {id, contactId},
      }).unwrap(),
    );
    showToast(`${draft.number} is a new draft`);
    navigation.replace('QuoteDetail', {quoteId: draft.id});
  };

  const [duplicateQuote] = useAction(contactId =>
    openCopy('duplicate', contactId),
  );

  const [reviseQuote] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Revise ${quote.number}?`,
      message:
        'It is marked as declined, and you get a copy to edit, with a new number.',
      confirmLabel: 'Revise',
    });
    if (isConfirmed) {
      await openCopy('revise');
    }
  });

  const [shareFile] = useShareDownload();
  const shareQuote = () => shareFile(buildQuoteDownload(quote));

  const [deleteQuote] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete draft ${quote.number}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await requestDeletion(quote.id).unwrap();
      showToast(`${quote.number} deleted`);
      navigation.goBack();
    }
  });

  return {changeStatus, duplicateQuote, reviseQuote, shareQuote, deleteQuote};
};

export default useQuoteActions;
