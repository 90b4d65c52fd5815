import {createFormatters} from '../src/services/createFormatters';
import {createTranslator} from './createTranslator';

const createForZone = timeZone =>
  createFormatters({t: createTranslator(), language: 'en', timeZone});
const formatters = createForZone('Asia/Kolkata');

afterEach(() => jest.useRealTimers());

test('an instant is shown on its day in the deployment’s time zone', () => {
  expect(formatters.formatDay('2027-01-10T18:40:00Z')).toBe('11 Jan');
});

test('a calendar date is not shifted by a time zone west of UTC', () => {
  expect(createForZone('America/Los_Angeles').formatDay('2027-01-11')).toBe(
    '11 Jan',
  );
});

test('today begins at midnight in the deployment’s time zone', () => {
  jest.useFakeTimers({now: new Date('2027-01-10T18:50:00Z')});
  expect(formatters.getToday()).toBe('2027-01-11');
});

test.each([
  ['formatNumber', 1234567, '12,34,567'],
  ['formatPercent', 0.874, '87%'],
  ['formatPercent', undefined, '–'],
  ['formatPercent', 0, '0%'],
  ['formatPercent', 0.003, '<1%'],
  ['formatPercent', 0.998, '>99%'],
  ['formatPercent', 1, '100%'],
  ['formatMonth', '2027-01-01', 'Jan 2027'],
  ['formatDuration', 51_600, '14 h 20 min'],
  ['formatDuration', 7199, '2 h'],
  ['formatRoundedDuration', 5, '1 min'],
  ['formatRoundedDuration', 47 * 3600, '47 h'],
  ['formatRoundedDuration', 100 * 3600, '4 days'],
  ['formatDistance', 300, '300 m'],
  ['formatDistance', 1240, '1.2 km'],
])('%s formats %s as %s', (name, value, expected) => {
  expect(formatters[name](value)).toBe(expected);
});

test('a percentage keeps its fraction digits, so that a column aligns', () => {
  expect(formatters.formatPercent(0.04, 1)).toBe('4.0%');
});
