import {useEffect} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import SignInScreen from '~screens/account/SignInScreen';

const exitApp = () => {
  BackHandler.exitApp();
  return true;
};

/** Shows Sign-in over the screens of an ended session, and keeps the keyboard and Back from them. */
const SignInCover = () => {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      exitApp,
    );
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <SignInScreen />
    </View>
  );
};

export default SignInCover;
