import Clock from 'lucide-react-native/icons/clock';
import {Banner} from '~components';
import useFormat from '~hooks/useFormat';
import {useListRecentEmailsQuery} from '~services/emailService';

/** Says whether the latest emails about the record `referenceId` were sent. `onRetry` opens the EmailSheet. */
const EmailStatus = ({referenceId, onRetry}) => {
  const {formatDateTime} = useFormat();
  const {currentData} = useListRecentEmailsQuery(referenceId);

  const getBannerProps = ({status, recipient, attemptCount, sentAt}) => {
    if (status === 'sent') {
      return {
        tone: 'success',
        message: `Emailed to ${recipient} · ${formatDateTime(sentAt)}`,
      };
    }
    if (status === 'failed') {
      return {
        tone: 'danger',
        message: `The email to ${recipient} failed. Check the address.`,
        action: onRetry && {label: 'Try again', onPress: onRetry},
      };
    }
    return attemptCount > 0
      ? {
          tone: 'warning',
          message: `Not sent to ${recipient} yet. It will be tried again automatically.`,
        }
      : {tone: 'info', icon: Clock, message: `Sending to ${recipient}…`};
  };

  return (
    currentData?.items.map(email => (
      <Banner key={email.id} {...getBannerProps(email)} />
    )) ?? null
  );
};

export default EmailStatus;
