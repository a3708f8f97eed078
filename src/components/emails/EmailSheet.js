import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import {Banner, BottomSheet, Button, FormSheet, TextField} from '~components';
import useCompany from '~hooks/useCompany';
import useSaveForm from '~hooks/useSaveForm';
import {getErrorMessage} from '~utils/errorMessages';

/**
 * Emails a PDF; open it with useOverlay. `onSend({id, recipient, message})` returns the
 * request's promise. Where email is not set up, it offers `onShare` instead.
 */
const EmailSheet = ({
  title,
  subtitle,
  defaultRecipient = '',
  onSend,
  onShare,
  close,
}) => {
  const {isEmailConfigured} = useCompany();
  const form = useSaveForm({
    toFormValues: () => ({recipient: defaultRecipient, message: ''}),
    onSave: (values, {id}) => onSend({id, ...values}),
  });

  const shareInstead = () => {
    close();
    onShare();
  };

  if (!isEmailConfigured) {
    return (
      <BottomSheet
        title={title}
        footer={
          <Button icon={Share} label="Share PDF" onPress={shareInstead} />
        }>
        <Banner message={getErrorMessage({code: 'email_not_configured'})} />
      </BottomSheet>
    );
  }
  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      form={form}
      saveLabel="Send"
      saveIcon={Send}>
      <TextField
        name="recipient"
        label="To"
        type="email"
        required="Enter an email address."
        hint={
          defaultRecipient ? undefined : 'Also saved as the contact’s email.'
        }
      />
      <TextField
        name="message"
        label="Message"
        hint="Optional. The greeting, your name and the PDF are added for you."
        multiline
      />
    </FormSheet>
  );
};

export default EmailSheet;
