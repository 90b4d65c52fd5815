import {buildReport} from '../../../__tests__/support/reportFactories';
import {canReopen, mergeReports} from '../reports';

const buildItem = id => ({id, kind: 'report', payload: {}, photos: []});
const listIds = reports => reports.map(report => report.id);

test('unsent reports come first, newest first', () => {
  const actual = mergeReports(
    [buildReport()],
    [buildItem('old'), buildItem('new')],
  );

  expect(listIds(actual)).toEqual(['new', 'old', 'report-1']);
});

test('a report whose response was lost is listed once', () => {
  const actual = mergeReports(
    [buildReport({clientId: 'item'})],
    [buildItem('item')],
  );

  expect(listIds(actual)).toEqual(['report-1']);
});

test.each([
  [-1000, true],
  [1000, false],
])(
  '%i ms from its deadline, canReopen of a cached report is %s',
  (offsetMs, expected) => {
    const reopenDeadline = '2027-01-18T10:00:00+05:30';
    const report = buildReport({availableActions: ['reopen'], reopenDeadline});

    expect(canReopen(report, Date.parse(reopenDeadline) + offsetMs)).toBe(
      expected,
    );
  },
);
