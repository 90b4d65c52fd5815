import {renderHook} from '@testing-library/react';
import {useStableRows} from '../src/hooks/useStableRows';

const [first, second, third] = ['a', 'b', 'c'].map(id => ({id}));

/** Shows `[first, second]` frozen, then applies `changes` and returns the result. */
function renderUpdate(changes) {
  const initialProps = {
    rows: [first, second],
    listKey: 'page 1',
    isFrozen: true,
  };
  const {result, rerender} = renderHook(
    ({rows, ...options}) => useStableRows(rows, options),
    {initialProps},
  );
  rerender({...initialProps, ...changes});
  return result.current;
}

test('a frozen list counts a new row instead of inserting it', () => {
  expect(renderUpdate({rows: [third, first, second]})).toMatchObject({
    rows: [first, second],
    newCount: 1,
  });
});

test('appendsNewRows puts a new row at the end of a frozen list', () => {
  const actual = renderUpdate({rows: [third, second], appendsNewRows: true});
  expect(actual.rows).toEqual([first, second, third]);
});

test('a frozen list keeps a removed row', () => {
  expect(renderUpdate({rows: [second]})).toMatchObject({
    rows: [first, second],
    removedIds: ['a'],
  });
});

test('a frozen list updates the contents of its rows', () => {
  const changed = {id: 'a', status: 'assigned'};
  expect(renderUpdate({rows: [third, changed, second]}).rows).toEqual([
    changed,
    second,
  ]);
});

test('an unfrozen list shows the latest rows', () => {
  expect(renderUpdate({rows: [third], isFrozen: false}).rows).toEqual([third]);
});

test('another page replaces the rows of a frozen list', () => {
  expect(renderUpdate({rows: [third], listKey: 'page 2'}).rows).toEqual([
    third,
  ]);
});
