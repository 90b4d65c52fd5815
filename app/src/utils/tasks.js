import {getDistanceMeters} from './geo';

export const maxStartDistanceMeters = 100;

const statusAfterAction = {
  accept: 'accepted',
  start: 'started',
  complete: 'done',
  block: 'blocked',
};

const actionsByStatus = {
  accepted: ['start', 'block'],
  started: ['complete', 'block'],
  done: [],
  blocked: [],
};

const photoFields = {start: 'beforePhotoUrl', complete: 'afterPhotoUrl'};

function applyUpdate(task, {payload, photos}, files) {
  const {action, reason, note} = payload;
  const status = statusAfterAction[action];
  const photoField = photoFields[action];
  return {
    ...task,
    ...(photoField && {[photoField]: files.getUri(photos[0])}),
    status,
    availableActions: actionsByStatus[status],
    blockReason: reason,
    note,
    isWaiting: true,
  };
}

/**
 * Returns `task` as it will be once its updates in `outboxItems` have arrived,
 * with `isWaiting` if there are any. `refusedItems` are those that will not.
 */
export function applyOutboxToTask(task, outboxItems, files) {
  const updates = outboxItems.filter(
    item => item.kind === 'task_update' && item.payload.taskId === task.id,
  );
  return updates
    .filter(item => !item.error)
    .reduce((current, item) => applyUpdate(current, item, files), {
      ...task,
      refusedItems: updates.filter(item => item.error),
    });
}

/** Whether the worker has nothing more to do on `task`. */
export function isTaskEnded({status}) {
  return ['done', 'blocked', 'cancelled'].includes(status);
}

/**
 * Splits `tasks` into the worker's own and the open ones. Each group is nearest
 * first, or earliest due first without a `position`. An ended task stays, last,
 * until its update has been sent.
 */
export function groupTasks(tasks, position) {
  const getRank = task => task.distanceMeters ?? Date.parse(task.report.dueAt);
  const sortedTasks = tasks
    .filter(task => task.isWaiting || !isTaskEnded(task))
    .map(task => ({
      ...task,
      distanceMeters: position
        ? getDistanceMeters(position, task.report)
        : undefined,
    }))
    .sort(
      (first, second) =>
        isTaskEnded(first) - isTaskEnded(second) ||
        getRank(first) - getRank(second),
    );
  return {
    assigned: sortedTasks.filter(task => task.status !== 'open'),
    open: sortedTasks.filter(task => task.status === 'open'),
  };
}

/** Returns the outbox entry of a task update. `fix` is the one taken with `photo`. */
export function createTaskEntry(task, {action, photo, fix, reason, note}) {
  const {reference, category} = task.report;
  return {
    kind: 'task_update',
    payload: {
      taskId: task.id,
      action,
      reference,
      category,
      lat: fix?.lat,
      lon: fix?.lon,
      isMocked: photo ? fix?.isMocked : undefined,
      reason,
      note: note?.trim() || undefined,
    },
    photos: photo ? [photo] : [],
  };
}
