import {useMemo} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {selectDeviceUnsentCount} from '~redux/slices/pendingActionsSlice';
import {selectSession} from '~redux/slices/sessionSlice';
import {loadAccount, openLogin, signOut} from '~redux/thunks/session';

const selectSessionSummary = state => {
  const {status, error, isExpired, unlinkedAccount} = selectSession(state);
  // Only Sign-in shows the count, and the root navigator uses this hook too.
  const unsentCount =
    status === 'signedIn' ? 0 : selectDeviceUnsentCount(state);
  return {status, error, isExpired, unlinkedAccount, unsentCount};
};

const useSession = () => {
  const dispatch = useDispatch();
  const summary = useSelector(selectSessionSummary, shallowEqual);
  const commands = useMemo(
    () => ({
      signIn: () => dispatch(openLogin()),
      checkAccount: () => dispatch(loadAccount()),
      signOut: () => dispatch(signOut()),
    }),
    [dispatch],
  );
  return {...summary, ...commands};
};

export default useSession;
