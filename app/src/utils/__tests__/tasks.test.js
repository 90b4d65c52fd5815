import {
  buildReport,
  buildTask,
  getPointNorth,
} from '../../../__tests__/support/reportFactories';
import {applyOutboxToTask, createTaskEntry, groupTasks} from '../tasks';

const files = {getUri: ({path}) => `file:///${path}`};
const openTask = buildTask({status: 'open', availableActions: ['accept']});
const acceptItem = createTaskEntry(openTask, {action: 'accept'});
const startItem = createTaskEntry(openTask, {
  action: 'start',
  photo: {path: 'before.jpg'},
});
const listIds = tasks => tasks.map(task => task.id);

describe('applyOutboxToTask', () => {
  test('applies waiting updates in order', () => {
    const actual = applyOutboxToTask(openTask, [acceptItem, startItem], files);

    expect(actual).toMatchObject({
      status: 'started',
      availableActions: ['complete', 'block'],
      beforePhotoUrl: 'file:///before.jpg',
      isWaiting: true,
    });
  });

  test('lists a refused update without applying it', () => {
    const refusedItem = {...acceptItem, error: {code: 'task_taken'}};

    const actual = applyOutboxToTask(openTask, [refusedItem], files);

    expect(actual).toMatchObject({status: 'open', refusedItems: [refusedItem]});
  });

  test('ignores the updates of another task', () => {
    const actual = applyOutboxToTask(
      buildTask({id: 'task-2'}),
      [startItem],
      files,
    );

    expect(actual.status).toBe('accepted');
  });
});

describe('groupTasks', () => {
  test('sorts by due time without a position', () => {
    const tasks = [
      buildTask({
        id: 'later',
        report: buildReport({dueAt: '2027-01-14T00:00:00Z'}),
      }),
      buildTask({
        id: 'sooner',
        report: buildReport({dueAt: '2027-01-12T00:00:00Z'}),
      }),
    ];

    expect(listIds(groupTasks(tasks, null).assigned)).toEqual([
      'sooner',
      'later',
    ]);
  });

  test('keeps a done task, last, only until it is sent', () => {
    const tasks = [
      buildTask({id: 'sent', status: 'done'}),
      buildTask({id: 'waiting', status: 'done', isWaiting: true}),
      buildTask({id: 'far', report: buildReport(getPointNorth(900))}),
    ];

    expect(listIds(groupTasks(tasks, getPointNorth(0)).assigned)).toEqual([
      'far',
      'waiting',
    ]);
  });
});
