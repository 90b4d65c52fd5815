import {cursorPagination, serverApi} from './serverApi';

const pageSize = 30;
const viewportCacheSeconds = 30;

export const facilitiesApi = serverApi.injectEndpoints({
  endpoints: build => ({
    listFacilities: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({queryArg: {filters, origin}, pageParam}) => ({
        operation: 'listFacilities',
        query: {...filters, ...origin, cursor: pageParam, limit: pageSize},
      }),
      providesTags: ['Facility'],
    }),
    getFacilityMap: build.query({
      query: ({filters, bounds}) => ({
        operation: 'getFacilityMap',
        query: {...filters, ...bounds},
      }),
      keepUnusedDataFor: viewportCacheSeconds,
      providesTags: ['Facility'],
    }),
    getFacility: build.query({
      query: id => ({operation: 'getFacility', path: {id}}),
      providesTags: (_facility, _error, id) => [{type: 'Facility', id}],
    }),
    flagComment: build.mutation({
      query: ({commentId}) => ({
        operation: 'flagComment',
        path: {id: commentId},
      }),
      invalidatesTags: (_result, error, {facilityId}) =>
        error ? [] : [{type: 'Facility', id: facilityId}],
    }),
  }),
});

export const {
  useGetFacilityMapQuery,
  useGetFacilityQuery,
  useFlagCommentMutation,
} = facilitiesApi;
