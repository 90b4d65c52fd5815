import {cursorPagination, serverApi} from './serverApi';
import {selectUser} from './sessionSlice';

export const scheduleApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getSchedule: build.query({
      query: areaId => ({operation: 'getSchedule', query: {areaId}}),
    }),
    searchAreas: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({queryArg: {filters, origin}, pageParam}) => ({
        operation: 'listAreas',
        query: {...filters, ...origin, cursor: pageParam},
      }),
    }),
  }),
});

export const {useGetScheduleQuery} = scheduleApi;

/** Selects the cached schedule of the user's home area, which includes that area. */
export function selectHomeSchedule(state) {
  return scheduleApi.endpoints.getSchedule.select(
    selectUser(state)?.homeAreaId,
  )(state).data;
}
