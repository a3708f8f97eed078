import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import useSession from '~hooks/account/useSession';
import useMe from '~hooks/useMe';
import {useDevice} from '~providers/DeviceProvider';
import MainNavigator from './MainNavigator';
import SignInCover from './SignInCover';
import usePendingLink from './usePendingLink';

/**
 * Shows Sign-in or the employee's navigator; the splash screen covers the restore.
 * After a 401 the navigator stays mounted below Sign-in, so that its forms keep
 * their input. A sign-out or another account's sign-in unmounts it.
 */
const RootNavigator = ({screens}) => {
  const {splashScreen} = useDevice();
  const {status} = useSession();
  const me = useMe();
  const [pendingLink, clearPendingLink] = usePendingLink();
  const [hasSignedIn, setHasSignedIn] = useState(false);
  const isRestoring = status === 'restoring';
  const isSignedIn = status === 'signedIn';

  if (isSignedIn && !hasSignedIn) {
    setHasSignedIn(true);
  }

  useEffect(() => {
    if (!isRestoring) {
      splashScreen.hide();
    }
  }, [isRestoring, splashScreen]);

  if (isRestoring) {
    return null;
  }
  return (
    <>
      {hasSignedIn && me && (
        <View
          key={me.id}
          collapsable={false}
          aria-hidden={!isSignedIn}
          style={[styles.navigator, !isSignedIn && styles.covered]}>
          <MainNavigator
            screens={screens}
            isSignedIn={isSignedIn}
            pendingLink={pendingLink}
            onLinkOpened={clearPendingLink}
          />
        </View>
      )}
      {!isSignedIn && <SignInCover />}
    </>
  );
};

const styles = StyleSheet.create({
  navigator: {flex: 1},
  covered: {opacity: 0, pointerEvents: 'none'},
});

export default RootNavigator;
