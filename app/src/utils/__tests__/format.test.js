import {createI18n} from '../../services/i18n';
import {createErrorTranslators} from '../errorText';
import {createFormatters} from '../format';

const {t} = createI18n('en');
const formatters = createFormatters({t, utcOffsetMinutes: 330});

// Tuesday 00:20 in the city, and still Monday in UTC.
beforeEach(() =>
  jest.useFakeTimers({now: Date.parse('2027-01-12T00:20:00+05:30')}),
);

test.each([
  ['2027-01-11T18:40:00Z', 'Today, 12:10 am'],
  ['2027-01-11T23:50:00+05:30', 'Yesterday, 11:50 pm'],
  ['2027-01-13T12:00:00+05:30', 'Tomorrow, 12:00 pm'],
  ['2027-01-08T15:02:00+05:30', 'Friday, 3:02 pm'],
  ['2027-01-05T09:00:00+05:30', '5 January, 9:00 am'],
  ['2026-12-01T09:00:00+05:30', '1 December 2026, 9:00 am'],
])(
  'formatDateTime(%s) is "%s" in the zone of the city',
  (instant, expected) => {
    expect(formatters.formatDateTime(instant)).toBe(expected);
  },
);

test('a Hindi time names the part of the day', () => {
  const {formatTimeOfDay} = createFormatters({
    t: createI18n('hi').t,
    utcOffsetMinutes: 330,
  });

  expect(formatTimeOfDay('19:00')).toBe('शाम 7:00');
});

test.each([
  [-5, 'Now'],
  [59, '59 min ago'],
  [300, '5 h ago'],
  [4320, 'Saturday'],
])('formatAge of %i minutes is "%s"', (minuteCount, expected) => {
  expect(formatters.formatAge(Date.now() - minuteCount * 60_000)).toBe(
    expected,
  );
});

test.each([
  [5, '1 min'],
  [3590, '1 h'],
  [22_800, '6 h 20 min'],
  [183_900, '2 days 3 h'],
])('formatDuration(%i) is "%s"', (seconds, expected) => {
  expect(formatters.formatDuration(seconds)).toBe(expected);
});

test.each([
  [240.4, '240 m'],
  [999.6, '1 km'],
  [1140, '1.1 km'],
  [12_400, '12 km'],
])('formatDistance(%d) is "%s"', (meters, expected) => {
  expect(formatters.formatDistance(meters)).toBe(expected);
});

test.each([
  [{code: 'outside_coverage'}, "This location isn't covered yet"],
  [
    {code: 'too_far_from_task', params: {distanceMeters: 240}},
    'You were 240 m away. Go within 100 m to start.',
  ],
  [{code: 'code_of_a_newer_server'}, 'Something went wrong. Try again.'],
])('getErrorText(%j) is "%s"', (error, expected) => {
  expect(createErrorTranslators(t, formatters).getErrorText(error)).toBe(
    expected,
  );
});
