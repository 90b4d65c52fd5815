import {
  buildSquares,
  getScale,
  levelColors,
} from '../src/pages/analytics/heatmap/heatmapGrid';

function createHeatmap(cells) {
  return {
    cellSizeDegrees: 0.5,
    cells: cells.map(([x, y, count]) => ({x, y, count})),
  };
}

test('merged squares add up their cells, busiest first', () => {
  const heatmap = createHeatmap([
    [-1, 0, 4],
    [0, 0, 2],
    [1, 1, 3],
  ]);

  const actual = buildSquares(heatmap, 2);

  expect(actual).toMatchObject([
    {count: 5, bounds: [0, 0, 1, 1]},
    {count: 4, bounds: [-1, 0, 0, 1]},
  ]);
});

test('a single report does not get the highest level', () => {
  const [actual] = buildSquares(createHeatmap([[0, 0, 1]]), 1);

  expect(actual.level).toBeLessThan(levelColors.length - 1);
});

test('one extreme square does not lower the level of the others', () => {
  const cells = Array.from({length: 100}, (_, x) => [x, 0, x ? 10 : 5000]);

  const actual = buildSquares(createHeatmap(cells), 1).at(-1);

  expect(actual.level).toBe(levelColors.length - 1);
});

test.each([
  [0.1, 1],
  [0.5, 1],
  [1.1, 4],
])('a minimum size of %d degrees needs a scale of %d', (size, expected) => {
  expect(getScale(createHeatmap([]), size)).toBe(expected);
});
