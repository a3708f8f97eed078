import memoize from 'lodash-es/memoize';
import {StyleSheet} from 'react-native';
import useTheme from './useTheme';

/** Returns a hook for the style sheet of `getStyles(theme)`, built once per theme. */
const createStyles = getStyles => {
  const getStyleSheet = memoize(theme => StyleSheet.create(getStyles(theme)));
  const useStyles = () => getStyleSheet(useTheme());
  return useStyles;
};

export default createStyles;
