import {serverApi} from './serverApi';

export const workApi = serverApi.injectEndpoints({
  endpoints: builder => ({
    /** Has one cache entry whatever the position, so that it opens offline anywhere. */
    listTasks: builder.query({
      query: ({lat, lon} = {}) => ({operation: 'listTasks', query: {lat, lon}}),
      serializeQueryArgs: ({endpointName}) => endpointName,
      providesTags: ['Task'],
    }),
    getTask: builder.query({
      query: id => ({operation: 'getTask', path: {id}}),
      providesTags: ['Task'],
    }),
    listMyShifts: builder.query({
      query: () => ({operation: 'listMyShifts'}),
      providesTags: ['Shift'],
    }),
  }),
});

const {updateQueryData, upsertQueryEntries} = workApi.util;

function upsertIntoList(list, row) {
  const index = list.items.findIndex(item => item.id === row.id);
  if (index >= 0) {
    list.items[index] = row;
  } else {
    list.items.unshift(row);
  }
}

/** Writes `task` into its own cache entry and into the cached list. */
export function cacheTask(task) {
  return dispatch => {
    dispatch(
      upsertQueryEntries([
        {endpointName: 'getTask', arg: task.id, value: task},
      ]),
    );
    dispatch(
      updateQueryData('listTasks', undefined, list =>
        upsertIntoList(list, task),
      ),
    );
  };
}

/** Writes `shift` into the cached list. */
export function cacheShift(shift) {
  return updateQueryData('listMyShifts', undefined, list =>
    upsertIntoList(list, shift),
  );
}

export const {useListTasksQuery, useGetTaskQuery, useListMyShiftsQuery} =
  workApi;
