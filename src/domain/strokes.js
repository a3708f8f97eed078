/** @typedef {{x: number, y: number}[]} Stroke The points of one touch. */

export const STROKE_WIDTH = 2.5;
// The server's limit, in characters.
export const MAX_SVG_LENGTH = 200000;

// Closer points add only jitter and size.
const MIN_POINT_DISTANCE = 2;
const MARGIN = 8;

const formatPoint = ({x, y}) =>
  `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

const getMidpoint = (first, second) => ({
  x: (first.x + second.x) / 2,
  y: (first.y + second.y) / 2,
});

/** Returns `stroke` with `point`, or the same array if the touch has barely moved. */
export const appendPoint = (stroke, point) => {
  const last = stroke[stroke.length - 1];
  return last &&
    Math.hypot(point.x - last.x, point.y - last.y) < MIN_POINT_DISTANCE
    ? stroke
    : [...stroke, point];
};

/**
 * Returns the path data of a smooth line: each inner point is the control point
 * of a curve that ends halfway to the next. A single point gives a dot.
 */
export const buildPathData = stroke => {
  const curves = stroke
    .slice(1, -1)
    .map(
      (point, index) =>
        `Q${formatPoint(point)} ${formatPoint(
          getMidpoint(point, stroke[index + 2]),
        )}`,
    );
  const end = formatPoint(stroke[stroke.length - 1]);
  return `M${formatPoint(stroke[0])}${curves.join('')}L${end}`;
};

const getExtent = coordinates => {
  const start = Math.floor(Math.min(...coordinates)) - MARGIN;
  return {start, size: Math.ceil(Math.max(...coordinates)) + MARGIN - start};
};

/** Returns the `strokesSvg` of one or more strokes, cropped to them. */
export const buildStrokesSvg = strokes => {
  const points = strokes.flat();
  const x = getExtent(points.map(point => point.x));
  const y = getExtent(points.map(point => point.y));
  const paths = strokes.map(stroke => `<path d="${buildPathData(stroke)}"/>`);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x.start} ${y.start} ${x.size} ${y.size}"`,
    ` fill="none" stroke="currentColor" stroke-width="${STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">`,
    ...paths,
    '</svg>',
  ].join('');
};
