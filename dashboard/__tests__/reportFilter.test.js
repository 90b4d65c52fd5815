import {parseReportFilter} from '../src/utils/reportFilter';

function parseQuery(query, defaultPeriod = 'anyTime') {
  return parseReportFilter(new URLSearchParams(query), {
    defaultPeriod,
    today: '2027-01-03',
  });
}

test('a preset period includes today', () => {
  expect(parseQuery('period=last7Days').filter).toMatchObject({
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

test('explicit dates replace the default period', () => {
  expect(
    parseQuery('from=2026-11-01&to=2026-11-02', 'last30Days'),
  ).toMatchObject({
    period: 'custom',
    filter: {from: '2026-11-01', to: '2026-11-02'},
  });
});

test('unknown enum values are ignored', () => {
  expect(parseQuery('status=resolved&status=lost').filter.status).toEqual([
    'resolved',
  ]);
});

test.each(['from=2026-02-30', 'from=yesterday', 'period=constructor'])(
  '%s falls back to the default period',
  query => {
    expect(parseQuery(query).period).toBe('anyTime');
  },
);
