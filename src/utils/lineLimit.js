import {PixelRatio} from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Returns the `numberOfLines` that shows about as much text as `lineCount` does at the default text size. */
export const scaleLineLimit = lineCount =>
  PixelRatio.getFontScale() >= LARGE_FONT_SCALE ? 2 * lineCount : lineCount;
