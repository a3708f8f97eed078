import useActiveTimer from '~hooks/time/useActiveTimer';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import {formatCount} from '~utils/numberFormat';
import useSession from './useSession';
import useSyncQueue from './useSyncQueue';

/** Returns the function that signs out, after asking about unsent actions and a running timer. */
const useSignOut = () => {
  const {signOut} = useSession();
  const {pendingActions, failedActions} = useSyncQueue();
  const timer = useActiveTimer();
  const askConfirmation = useConfirm();
  const unsentCount = pendingActions.length + failedActions.length;

  const warnings = [
    unsentCount > 0 && {
      subject: formatCount(unsentCount, 'unsent change'),
      message:
        'Unsent work stays on this phone. The office won’t see it until you sign in here again.',
    },
    timer?.state === 'running' && {
      subject: 'a timer running',
      message: 'Signing out doesn’t stop your timer.',
    },
  ].filter(Boolean);

  const [confirmAndSignOut] = useAction(async () => {
    const canSignOut =
      warnings.length === 0 ||
      (await askConfirmation({
        title: `Sign out with ${warnings
          .map(({subject}) => subject)
          .join(' and ')}?`,
        message: warnings.map(({message}) => message).join(' '),
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (canSignOut) {
      await signOut();
    }
  });

  return confirmAndSignOut;
};

export default useSignOut;
