import {useEffect} from 'react';
import {Appearance, Platform, useColorScheme} from 'react-native';
import useAppearance from '~hooks/account/useAppearance';
import {darkTheme, lightTheme, ThemeContext} from '~theme';

const ThemeProvider = ({children}) => {
  const {appearance} = useAppearance();
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Android's date and time dialogs follow the app's native colour scheme.
  useEffect(() => {
    if (Platform.OS === 'android') {
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      );
    }
  }, [appearance]);

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
