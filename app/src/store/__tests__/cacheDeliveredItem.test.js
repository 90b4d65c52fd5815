import {startRuntime} from '../../../__tests__/support/renderApp';
import {
  buildReport,
  buildTask,
} from '../../../__tests__/support/reportFactories';
import {cacheDeliveredItem} from '../cacheDeliveredItem';
import {reportsApi} from '../reportsApi';
import {getPageItems} from '../serverApi';
import {workApi} from '../workApi';

const {listMyReports} = reportsApi.endpoints;
const {listTasks} = workApi.endpoints;

const buildReportOfDay = day =>
  buildReport({id: `day-${day}`, createdAt: `2027-01-${day}T08:00:00+05:30`});

beforeEach(() => jest.useFakeTimers());

test.each([
  [30, ['day-30', 'day-20', 'day-15']],
  [17, ['day-20', 'day-17', 'day-15']],
  [10, ['day-20', 'day-15']],
])(
  'a report of day %i keeps the first page in order',
  async (day, expected) => {
    const firstPage = {
      items: [20, 15].map(buildReportOfDay),
      nextCursor: 'next',
    };
    const {store} = await startRuntime({handlers: {listMyReports: firstPage}});
    await store.dispatch(listMyReports.initiate('all'));

    await store.dispatch(
      cacheDeliveredItem({kind: 'report'}, buildReportOfDay(day)),
    );

    const {data} = listMyReports.select('all')(store.getState());
    expect(getPageItems(data).map(report => report.id)).toEqual(expected);
  },
);

test('a list response from before the delivery does not undo it', async () => {
  const respondSlowly = () =>
    new Promise(resolve => setTimeout(resolve, 1000, {items: [buildTask()]}));
  const {store} = await startRuntime({handlers: {listTasks: respondSlowly}});
  store.dispatch(listTasks.initiate());

  store.dispatch(
    cacheDeliveredItem({kind: 'task_update'}, buildTask({status: 'started'})),
  );
  await jest.advanceTimersByTimeAsync(1000);

  const {data} = listTasks.select()(store.getState());
  expect(data.items).toMatchObject([{status: 'started'}]);
});
