import {createContext} from 'react';
import {darkColors, lightColors} from './colors';
import {radii, sizes, spacing} from './metrics';
import {fonts, typography} from './typography';

const tokens = {fonts, radii, sizes, spacing, typography};

export const lightTheme = {...tokens, isDark: false, colors: lightColors};
export const darkTheme = {...tokens, isDark: true, colors: darkColors};

export const ThemeContext = createContext(lightTheme);
