import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EmptyState from './EmptyState';

const CrashState = ({isCompact, onRetry}) => (
  <EmptyState
    isCompact={isCompact}
    icon={CircleAlert}
    tone="danger"
    title="Something went wrong"
    message="Your time and everything else you saved is safe."
    action={{label: 'Try again', onPress: onRetry}}
  />
);

export default CrashState;
