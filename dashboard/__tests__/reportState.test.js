import {getServiceLevel} from '../src/pages/complaints/reportState';

const dueAt = '2027-01-11T12:00:00+05:30';
const hourMs = 3_600_000;

test.each([
  [-20, 'due'],
  [-5, 'dueSoon'],
  [3, 'overdue'],
])(
  'an unresolved report %i hours after its due time is %s',
  (hours, expected) => {
    const actual = getServiceLevel(
      {status: 'assigned', dueAt},
      Date.parse(dueAt) + hours * hourMs,
    );
    expect(actual).toEqual({state: expected, seconds: Math.abs(hours) * 3600});
  },
);

test.each([
  ['2027-01-11T12:00:00+05:30', 'met'],
  ['2027-01-11T12:00:01+05:30', 'missed'],
])(
  'a report resolved at %s has %s its service level',
  (resolvedAt, expected) => {
    expect(
      getServiceLevel({status: 'resolved', dueAt, resolvedAt}, 0).state,
    ).toBe(expected);
  },
);

test('a withdrawn report has no service level', () => {
  expect(getServiceLevel({status: 'withdrawn', dueAt}, 0)).toBeNull();
});
