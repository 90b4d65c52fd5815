import {validateValue} from '../src/utils/validateValue';

test.each([
  ['only spaces', '  ', {}, 'required'],
  ['null', null, {}, 'required'],
  ['text over maxLength', 'abcd', {maxLength: 3}, 'too_long'],
  ['text under minLength', '123', {minLength: 6}, 'too_short'],
  ['a list over maxItems', [1, 2], {maxItems: 1}, 'too_many'],
  ['a number under minimum', 0, {minimum: 1, maximum: 5}, 'out_of_range'],
])('refuses %s', (_, value, limits, expected) => {
  expect(validateValue(value, limits).code).toBe(expected);
});

test.each([
  ['an empty optional value', '', {isOptional: true, minLength: 1}],
  ['zero', 0, {minimum: -90, maximum: 90}],
  ['false', false, {}],
  ['astral characters, counted as code points', '𑀅𑀆', {maxLength: 2}],
])('accepts %s', (_, value, limits) => {
  expect(validateValue(value, limits)).toBeNull();
});
