import {appendPoint, buildPathData, buildStrokesSvg} from './strokes';

const toStroke = (...pairs) => pairs.map(([x, y]) => ({x, y}));

test('curves through the inner points and ends at the last one', () => {
  const stroke = toStroke([0, 0], [10, 20], [30, 20.04], [40, 0]);

  expect(buildPathData(stroke)).toBe('M0 0Q10 20 20 20Q30 20 35 10L40 0');
});

test('draws a single point as a dot', () => {
  expect(buildPathData(toStroke([5, 6]))).toBe('M5 6L5 6');
});

test('ignores a point that has barely moved', () => {
  const stroke = toStroke([5, 6]);

  expect(appendPoint(stroke, {x: 6, y: 6})).toBe(stroke);
});

test('crops the SVG to the strokes', () => {
  const strokes = [toStroke([20, 30], [60, 40]), toStroke([100, 80])];

  expect(buildStrokesSvg(strokes)).toContain('viewBox="12 22 96 66"');
});
