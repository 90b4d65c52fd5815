import {applyOutboxToShifts} from '../shifts';

const getInstant = hour => new Date(Date.UTC(2027, 0, 11, hour)).toISOString();
const buildItem = (action, hour) => ({
  id: `${action}-${hour}`,
  kind: 'shift',
  payload: {action},
  capturedAt: getInstant(hour),
});
const applyAtHour = (hour, shifts, items) =>
  applyOutboxToShifts(shifts, items, Date.parse(getInstant(hour)));
const openShift = {id: 'shift-1', startAt: getInstant(1)};

test('a waiting start and end make one shift with both times', () => {
  const actual = applyAtHour(
    10,
    [],
    [buildItem('start', 1), buildItem('end', 9)],
  );

  expect(actual).toMatchObject([
    {startAt: getInstant(1), endAt: getInstant(9), isWaiting: true},
  ]);
});

test('a start whose response was lost adds no second shift', () => {
  expect(applyAtHour(2, [openShift], [buildItem('start', 1)])).toEqual([
    openShift,
  ]);
});

test('an open shift closes itself after 16 hours', () => {
  expect(applyAtHour(20, [openShift], [])).toMatchObject([
    {endAt: getInstant(17), isAutoClosed: true},
  ]);
});

test('a start on the day after a forgotten end opens a new shift', () => {
  const actual = applyAtHour(26, [openShift], [buildItem('start', 25)]);

  expect(actual.map(shift => shift.endAt)).toEqual([undefined, getInstant(17)]);
});
