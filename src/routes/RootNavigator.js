import {useEffect} from 'react';
import useSession from '~hooks/account/useSession';
import useMe from '~hooks/useMe';
import {useDevice} from '~providers/DeviceProvider';
import SignInScreen from '~screens/account/SignInScreen';
import MainNavigator from './MainNavigator';
import usePendingLink from './usePendingLink';

/** Shows Sign-in or the employee's navigator; the splash screen covers the restore. */
const RootNavigator = ({screens}) => {
  const {splashScreen} = useDevice();
  const {status} = useSession();
  const me = useMe();
  const [pendingLink, clearPendingLink] = usePendingLink();
  const isRestoring = status === 'restoring';

  useEffect(() => {
    if (!isRestoring) {
      splashScreen.hide();
    }
  }, [isRestoring, splashScreen]);

  if (isRestoring) {
    return null;
  }
  if (status !== 'signedIn') {
    return <SignInScreen />;
  }
  return (
    <MainNavigator
      key={me.id}
      screens={screens}
      pendingLink={pendingLink}
      onLinkOpened={clearPendingLink}
    />
  );
};

export default RootNavigator;
