import {darkColors, lightColors} from './colors';

const TONES = ['neutral', 'info', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...['background', 'surface', 'raisedSurface', 'muted'].flatMap(fill => [
    ['text', fill],
    ['textSecondary', fill],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Fill`],
    [tone, 'surface'],
  ]),
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['onHeader', 'toast'],
  ['onHeaderSecondary', 'toast'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

// Relative luminance and contrast as WCAG 2 defines them.
const getLuminance = hex => {
  const [red, green, blue] = hex.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...hexes) => {
  const luminances = hexes.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text has a contrast of 4.5', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, fill]) => getContrast(colors[text], colors[fill]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
