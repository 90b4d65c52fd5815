/** The colors of the density levels, from fewer reports to more. */
export const levelColors = [
  '#24503F',
  '#1F8563',
  '#25C088',
  '#F2BE55',
  '#FF6B4A',
];

// A cell reaches the next level at each of these shares of the peak count.
const levelThresholds = [0.12, 0.26, 0.45, 0.72];
const peakPercentile = 0.98;
const minPeakCount = 6;

/**
 * Merges cells into squares of `scale` by `scale` cells.
 *
 * @param {import('@saaf/api-client').Schemas['Heatmap']} heatmap
 * @param {number} scale A power of two, which keeps the edges exact.
 * @returns {Array<{count: number, level: number, bounds: number[]}>} The
 *   squares, busiest first. `bounds` is `[west, south, east, north]`.
 */
export function buildSquares(heatmap, scale) {
  const size = heatmap.cellSizeDegrees * scale;
  const squaresByKey = new Map();
  for (const cell of heatmap.cells) {
    const [x, y] = [Math.floor(cell.x / scale), Math.floor(cell.y / scale)];
    const key = `${x},${y}`;
    squaresByKey.set(key, {
      count: cell.count + (squaresByKey.get(key)?.count ?? 0),
      bounds: [x, y, x + 1, y + 1].map(edge => edge * size),
    });
  }
  const squares = [...squaresByKey.values()].sort((a, b) => b.count - a.count);

  // A percentile keeps one extreme square from flattening all the others.
  const peakIndex = Math.floor(squares.length * (1 - peakPercentile));
  const peakCount = Math.max(squares[peakIndex]?.count ?? 0, minPeakCount);
  return squares.map(square => ({
    ...square,
    level: levelThresholds.filter(share => square.count / peakCount > share)
      .length,
  }));
}

/** Returns the smallest scale whose squares are at least `minSizeDegrees` wide. */
export function getScale(heatmap, minSizeDegrees) {
  const exponent = Math.ceil(
    Math.log2(minSizeDegrees / heatmap.cellSizeDegrees),
  );
  return 2 ** Math.max(exponent, 0);
}
