export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Stroke = readonly Point[];

const FIT_MARGIN = 10;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** An SVG path that curves through the midpoints of `stroke`. A single point draws a dot. */
export function createStrokePath(stroke: Stroke): string {
  const [first] = stroke;
  if (!first) return '';
  const curves = stroke.map((point, index) => {
    const next = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  // Renderers differ on the round cap of a zero-length path, so every path ends with some length.
  return `M${formatPoint(first)}${curves.join('')}l0.1 0`;
}

function getRange(values: number[]): { centre: number; length: number } {
  const min = values.reduce((left, right) => Math.min(left, right), Infinity);
  const max = values.reduce((left, right) => Math.max(left, right), -Infinity);
  return { centre: (min + max) / 2, length: max - min };
}

/** Centres `strokes` in `size`, scaled down if they do not fit. */
export function fitStrokes(strokes: readonly Stroke[], { width, height }: Size): Stroke[] {
  const points = strokes.flat();
  const xRange = getRange(points.map(({ x }) => x));
  const yRange = getRange(points.map(({ y }) => y));
  const scale = Math.min(
    1,
    (width - 2 * FIT_MARGIN) / xRange.length,
    (height - 2 * FIT_MARGIN) / yRange.length,
  );
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: (x - xRange.centre) * scale + width / 2,
      y: (y - yRange.centre) * scale + height / 2,
    })),
  );
}
