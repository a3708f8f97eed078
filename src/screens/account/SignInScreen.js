import LogIn from 'lucide-react-native/icons/log-in';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner, Button, Logo, Stack, Text} from '~components';
import useSession from '~hooks/account/useSession';
import {isConnectionError} from '~services/apiError';
import {createStyles} from '~theme';
import {getErrorMessage} from '~utils/errorMessages';
import {formatCount} from '~utils/numberFormat';
import UnlinkedAccount from './components/UnlinkedAccount';

const getSignInErrorMessage = error =>
  isConnectionError(error)
    ? 'Couldn’t reach the server. Check your connection, then try again.'
    : getErrorMessage(error);

const SignInScreen = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const {status, error, isExpired, unlinkedAccount, unsentCount} = session;
  const [hasChecked, setHasChecked] = useState(false);
  const isUnlinked = Boolean(unlinkedAccount);
  const isSigningIn = status === 'signingIn';

  const checkAccount = () => {
    setHasChecked(true);
    session.checkAccount();
  };

  const switchAccount = async () => {
    setHasChecked(false);
    await session.signOut();
    await session.signIn();
  };

  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Logo size={isUnlinked ? 56 : 84} />
          {isUnlinked ? (
            <UnlinkedAccount account={unlinkedAccount} />
          ) : (
            <Stack gap="xs">
              <Text
                role="heading"
                variant="display"
                color="onHeader"
                maxFontSizeMultiplier={1.2}
                style={styles.name}>
                Crewsquare
              </Text>
              <Text color="onHeaderSecondary" style={styles.tagline}>
                Jobs, hours and signatures,{'\n'}with or without signal.
              </Text>
            </Stack>
          )}
        </View>

        {error && (
          <Banner tone="danger" message={getSignInErrorMessage(error)} />
        )}
        {hasChecked && status === 'notLinked' && !error && (
          <Banner message="This account still isn’t linked." />
        )}
        {isExpired && !error && (
          <Banner message="Your session has ended. Sign in again." />
        )}
        {unsentCount > 0 && (
          <Banner
            tone="warning"
            message={`${formatCount(
              unsentCount,
              'unsent change',
            )} on this phone will sync when the same account signs in again.`}
          />
        )}

        {isUnlinked ? (
          <>
            <Button
              variant="accent"
              label="Check again"
              isLoading={isSigningIn}
              onPress={checkAccount}
            />
            <Button
              variant="headerOutline"
              label="Use another account"
              onPress={switchAccount}
            />
          </>
        ) : (
          <>
            <Button
              variant="accent"
              icon={LogIn}
              label="Sign in with your company"
              isLoading={isSigningIn}
              onPress={session.signIn}
            />
            <Text variant="caption" color="onHeaderSecondary" align="center">
              Opens your company login in the browser
            </Text>
          </>
        )}
      </ScrollView>
    </View>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.header},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 480,
    padding: spacing.xl,
  },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.sm,
  },
  name: {fontSize: 38, lineHeight: 52},
  tagline: {fontSize: 17, lineHeight: 27},
}));

export default SignInScreen;
