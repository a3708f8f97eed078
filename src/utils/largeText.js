import {PixelRatio} from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether the system's text is so large that what shares a line should stack instead. */
export const isTextLarge = () => PixelRatio.getFontScale() >= LARGE_FONT_SCALE;

/** Returns the `numberOfLines` that shows about as much text as `lineCount` does at the default text size. */
export const scaleLineLimit = lineCount =>
  isTextLarge() ? 2 * lineCount : lineCount;
