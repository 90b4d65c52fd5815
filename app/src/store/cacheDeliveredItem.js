import {refreshQueries} from './refreshQueries';
import {cacheReport} from './reportsApi';
import {serverApi} from './serverApi';
import {cacheShift, cacheTask} from './workApi';

const cacheActions = {
  report: cacheReport,
  task_update: cacheTask,
  shift: cacheShift,
};

/**
 * Puts the response to an outbox item into the cache, so that the server's row
 * replaces the waiting one with no further request.
 *
 * @param {import('../services/outbox/outboxStore').OutboxItem} item
 * @param {object} result The response body.
 */
export function cacheDeliveredItem(item, result) {
  return async dispatch => {
    if (item.kind === 'rating') {
      dispatch(refreshQueries(['Facility']));
      return;
    }
    // A query that started before the delivery would overwrite `result` with older data.
    await Promise.all(dispatch(serverApi.util.getRunningQueriesThunk()));
    dispatch(cacheActions[item.kind](result));
  };
}
