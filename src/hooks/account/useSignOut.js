import {useSelector} from 'react-redux';
import useActiveTimer from '~hooks/time/useActiveTimer';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import {selectDrafts} from '~redux/slices/draftsSlice';
import {formatCount} from '~utils/numberFormat';
import {formatList} from '~utils/textFormat';
import useSession from './useSession';
import useSyncQueue from './useSyncQueue';

/** Returns the function that signs out, after asking about unsent actions, drafts and a running timer. */
const useSignOut = () => {
  const {signOut} = useSession();
  const {pendingActions, failedActions} = useSyncQueue();
  const draftCount = useSelector(selectDrafts).length;
  const timer = useActiveTimer();
  const askConfirmation = useConfirm();
  const unsentCount = pendingActions.length + failedActions.length;

  const warnings = [
    unsentCount > 0 && {
      subject: formatCount(unsentCount, 'unsent change'),
      message:
        'Unsent work stays on this phone. The office won’t see it until you sign in here again.',
    },
    draftCount > 0 && {
      subject: formatCount(draftCount, 'unfinished update'),
      message: 'Signing out deletes unfinished updates and their photos.',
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
        title: `Sign out with ${formatList(
          warnings.map(({subject}) => subject),
        )}?`,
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
