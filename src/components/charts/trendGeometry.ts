export interface Point {
  x: number;
  y: number;
}

interface Frame {
  width: number;
  height: number;
  /** Room for the marker at the top, the bottom and the right. */
  inset: number;
}

/** The least span of the vertical axis, relative to the values, so that noise does not look steep. */
const MIN_RELATIVE_RANGE = 0.02;

/** Spaces `values` evenly. A single value becomes a level line. */
export function plotValues(values: readonly number[], { width, height, inset }: Frame): Point[] {
  const series = values.length === 1 ? [...values, ...values] : values;
  const [min, max] = [Math.min(...series), Math.max(...series)];
  const range = Math.max(max - min, Math.abs(max) * MIN_RELATIVE_RANGE) || 1;
  return series.map((value, index) => ({
    x: (index / (series.length - 1)) * (width - inset),
    y: height / 2 - ((value - (min + max) / 2) / range) * (height - 2 * inset),
  }));
}

/** The harmonic mean of the adjacent rises, or 0 at a peak, which keeps the curve monotone. */
function getTangent(points: readonly Point[], index: number): number {
  const [previous, current, next] = [points[index - 1], points[index], points[index + 1]];
  if (!previous || !current || !next) return 0;
  const [leftRise, rightRise] = [current.y - previous.y, next.y - current.y];
  return leftRise * rightRise > 0 ? (2 * leftRise * rightRise) / (leftRise + rightRise) : 0;
}

/** An SVG path through evenly spaced points that never overshoots them. */
export function createCurvePath(points: readonly Point[]): string {
  const commands = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${x},${y}`;
    const third = (x - previous.x) / 3;
    const startControl = `${previous.x + third},${previous.y + getTangent(points, index - 1) / 3}`;
    return `C${startControl} ${x - third},${y - getTangent(points, index) / 3} ${x},${y}`;
  });
  return commands.join('');
}
