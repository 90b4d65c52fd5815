import {limitCache} from '../limitCache';

const buildEntry = overrides => ({
  status: 'fulfilled',
  data: 'x'.repeat(100),
  fulfilledTimeStamp: 1,
  ...overrides,
});

test('the oldest entry is dropped when the limit is reached', () => {
  const queries = {
    old: buildEntry(),
    recent: buildEntry({fulfilledTimeStamp: 2}),
  };

  expect(Object.keys(limitCache(queries, 200))).toEqual(['recent']);
});

test('an entry whose refresh failed offline keeps its data', () => {
  const queries = {
    list: buildEntry({status: 'rejected', error: {isTransient: true}}),
  };

  expect(limitCache(queries)).toEqual({list: buildEntry()});
});

test('an entry that the server now refuses is dropped', () => {
  const queries = {
    item: buildEntry({
      status: 'rejected',
      error: {status: 404, isTransient: false},
    }),
  };

  expect(limitCache(queries)).toEqual({});
});
