import {PixelRatio} from 'react-native';
import {scaleLineLimit} from './largeText';

test.each([
  {fontScale: 1.3, lineCount: 1, expected: 1},
  {fontScale: 2, lineCount: 1, expected: 2},
  {fontScale: 2, lineCount: 0, expected: 0},
])(
  'scales a limit of $lineCount to $expected at font scale $fontScale',
  ({fontScale, lineCount, expected}) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(fontScale);

    expect(scaleLineLimit(lineCount)).toBe(expected);
  },
);
