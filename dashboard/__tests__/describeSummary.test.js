import {listHeadlineFigures} from '../src/pages/analytics/describeSummary';
import {createFormatters} from '../src/services/createFormatters';
import {createTranslator} from './createTranslator';

const t = createTranslator('analytics');
const formatters = {
  t,
  ...createFormatters({t, language: 'en', timeZone: 'UTC'}),
};

function getDetail(label, summary, previousSummary) {
  const metrics = {summary, previousSummary, previousDayCount: 30};
  return listHeadlineFigures(metrics, formatters).find(
    figure => figure.label === label,
  ).detail;
}

test.each([
  [108, 100, '8% more than the 30 days before'],
  [75, 100, '25% fewer than the 30 days before'],
  [1001, 1000, 'Same as the 30 days before'],
  [5, 0, 'Nothing earlier to compare with'],
])('%d reports after %d read "%s"', (count, previousCount, expected) => {
  const actual = getDetail(
    'Reports',
    {reportCount: count},
    {reportCount: previousCount},
  );

  expect(actual).toBe(expected);
});

test.each([
  [3600, 10_800, '2 h faster than the 30 days before'],
  [1200, 0, '20 min slower than the 30 days before'],
  [undefined, 3600, 'Nothing has been resolved yet'],
])('a median of %s s after %d s reads "%s"', (seconds, previous, expected) => {
  const actual = getDetail(
    'Median time to resolve',
    {medianResolutionSeconds: seconds},
    {medianResolutionSeconds: previous},
  );

  expect(actual).toBe(expected);
});
