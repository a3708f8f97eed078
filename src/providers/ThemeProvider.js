import {useColorScheme} from 'react-native';
import useAppearance from '~hooks/useAppearance';
import {darkTheme, lightTheme, ThemeContext} from '~theme';

const ThemeProvider = ({children}) => {
  const {appearance} = useAppearance();
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
