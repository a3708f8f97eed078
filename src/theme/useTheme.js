import {useContext} from 'react';
import {ThemeContext} from './themes';

const useTheme = () => useContext(ThemeContext);

export default useTheme;
