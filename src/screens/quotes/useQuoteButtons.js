import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import FilePen from 'lucide-react-native/icons/file-pen';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import useContactPickerProps from '~components/contacts/useContactPickerProps';
import EmailSheet from '~components/emails/EmailSheet';
import useQuoteActions from '~hooks/quotes/useQuoteActions';
import useOverlay from '~hooks/useOverlay';
import usePicker from '~hooks/usePicker';
import {useEmailQuoteMutation} from '~services/quoteService';
import ConvertSheet from './components/ConvertSheet';

/** Returns the buttons that the status of `quote` allows: its next steps in the footer, the rest in the menu. */
const useQuoteButtons = quote => {
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const openPicker = usePicker();
  const contactPickerProps = useContactPickerProps();
  const [requestEmail] = useEmailQuoteMutation();
  const {changeStatus, duplicateQuote, reviseQuote, shareQuote, deleteQuote} =
    useQuoteActions(quote);

  const emailQuote = () =>
    openOverlay(EmailSheet, {
      title: `Email quote ${quote.number}`,
      subtitle:
        quote.status === 'draft' &&
        'This marks it as sent, and it can no longer be edited.',
      defaultRecipient: quote.contact.email,
      onSend: email => requestEmail({quoteId: quote.id, ...email}).unwrap(),
      onShare: shareQuote,
    });

  const openProject = projectId =>
    navigation.navigate('ProjectDetail', {projectId});

  const convertQuote = async () => {
    const project = await openOverlay(ConvertSheet, {quote});
    if (project) {
      openProject(project.id);
    }
  };

  const duplicateForContact = async () => {
    const option = await openPicker({
      title: 'Who is the copy for?',
      ...contactPickerProps,
    });
    if (option) {
      await duplicateQuote(option.value);
    }
  };

  const emailButton = {label: 'Email quote', icon: Send, onPress: emailQuote};
  const duplicateButton = {
    label: 'Duplicate',
    icon: Copy,
    onPress: () => duplicateQuote(),
  };

  const listFooterButtons = () => {
    const {status, lines, projectId, revisionId} = quote;
    const disabled = lines.length === 0;
    const openRevision = () =>
      navigation.replace('QuoteDetail', {quoteId: revisionId});
    return {
      draft: [
        {
          label: 'Mark sent',
          variant: 'secondary',
          disabled,
          onPress: () => changeStatus('mark-sent'),
        },
        {...emailButton, disabled},
      ],
      sent: [
        {
          label: 'Declined',
          variant: 'secondary',
          onPress: () => changeStatus('decline'),
        },
        {label: 'Accepted', icon: Check, onPress: () => changeStatus('accept')},
      ],
      accepted: [
        projectId
          ? {
              label: 'Open project',
              icon: FolderKanban,
              onPress: () => openProject(projectId),
            }
          : {
              label: 'Convert to project',
              icon: FolderKanban,
              onPress: convertQuote,
            },
      ],
      declined: [
        revisionId
          ? {
              label: 'Open the revised quote',
              icon: FilePen,
              onPress: openRevision,
            }
          : duplicateButton,
      ],
    }[status];
  };

  const listMenuActions = () => [
    {label: 'Share PDF', icon: Share, onPress: shareQuote},
    quote.status !== 'draft' && emailButton,
    quote.status === 'sent' && {
      label: 'Revise',
      icon: FilePen,
      onPress: reviseQuote,
    },
    duplicateButton,
    {
      label: 'Duplicate for someone else',
      icon: Copy,
      onPress: duplicateForContact,
    },
    {
      label: 'Open contact',
      icon: User,
      onPress: () =>
        navigation.navigate('ContactDetail', {contactId: quote.contactId}),
    },
    quote.status === 'draft' && {
      label: 'Delete draft',
      icon: Trash,
      isDestructive: true,
      onPress: deleteQuote,
    },
  ];

  return {emailQuote, listFooterButtons, listMenuActions};
};

export default useQuoteButtons;
