import {StyleSheet} from 'react-native';
import {Text} from '~components';
import {MAX_GRID_SCALE} from '../useGridScale';

export const GRID_LINE_HEIGHT = 17;

/** One line of text on a board, unless `numberOfLines` says otherwise. */
const GridText = ({style, ...props}) => (
  <Text
    variant="small"
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_GRID_SCALE}
    style={[styles.text, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  text: {flexShrink: 1, lineHeight: GRID_LINE_HEIGHT},
});

export default GridText;
