import {
  translateError,
  translateFieldError,
} from '../src/services/errorMessages';
import {createTranslator} from './createTranslator';

const t = createTranslator();

test('in_use names each kind of record with its count', () => {
  const actual = translateError(t, {
    code: 'in_use',
    params: {usages: {areas: 1, staff: 2}},
  });
  expect(actual).toContain('1 area and 2 staff members');
});

test('an error without a known code gets the general message', () => {
  expect(translateError(t, new TypeError('x is undefined'))).toBe(
    t('errors:codes.internal'),
  );
});

test('a field error states its limit', () => {
  expect(translateFieldError(t, {code: 'too_long', params: {max: 120}})).toBe(
    'Use at most 120 characters.',
  );
});

test('a field error that lacks a limit shows no placeholder', () => {
  const actual = translateFieldError(t, {
    code: 'out_of_range',
    params: {min: 1},
  });
  expect(actual).toBe('This is outside the allowed range.');
});
