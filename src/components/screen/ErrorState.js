import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSearch from 'lucide-react-native/icons/file-search';
import Lock from 'lucide-react-native/icons/lock';
import {isConnectionError} from '~services/apiError';
import {getErrorMessage} from '~utils/errorMessages';
import EmptyState from './EmptyState';

const FINAL_STATES = {
  forbidden: {
    icon: Lock,
    tone: 'warning',
    title: 'Access denied',
    message: 'Your role can’t open this. If you need it, ask an admin.',
  },
  not_found: {
    icon: FileSearch,
    tone: 'neutral',
    title: 'Not found',
    message: 'It may have been deleted, or the link is out of date.',
  },
};

const OFFLINE_STATE = {
  icon: CloudOff,
  tone: 'warning',
  title: 'You’re offline',
  message: 'This isn’t on your device yet. Connect, then try again.',
};

/** Explains why a request gave no data, with Retry where that can help. */
const ErrorState = ({error, onRetry, isCompact}) => {
  const finalState = FINAL_STATES[error.code];
  if (finalState) {
    return <EmptyState isCompact={isCompact} {...finalState} />;
  }

  const state = isConnectionError(error)
    ? OFFLINE_STATE
    : {
        icon: CircleAlert,
        tone: 'danger',
        title: 'Couldn’t load this',
        message: getErrorMessage(error),
      };
  return (
    <EmptyState
      isCompact={isCompact}
      action={onRetry && {label: 'Retry', onPress: onRetry}}
      {...state}
    />
  );
};

export default ErrorState;
