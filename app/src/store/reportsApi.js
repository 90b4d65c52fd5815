import {refreshQueries} from './refreshQueries';
import {cursorPagination, serverApi} from './serverApi';

/** Small, because Home refreshes the first page on every launch. */
const pageSize = 10;

/** The statuses that each filter of My reports selects. */
export const reportFilterStatuses = {
  all: undefined,
  open: ['submitted', 'assigned', 'in_progress'],
  resolved: ['resolved'],
  closed: ['rejected', 'withdrawn'],
};

/** Reverse geocoding and nearby reports are useful only while the pin stays. */
const pinCacheSeconds = 60;

function defineReportAction(builder, operation) {
  return builder.mutation({
    query: ({id, body}) => ({operation, path: {id}, body}),
    onQueryStarted: (_, {dispatch, queryFulfilled}) =>
      queryFulfilled.then(
        ({data: report}) => dispatch(cacheReport(report)),
        // A conflict means that the cached report is out of date.
        ({error}) =>
          error.status === 409 && dispatch(refreshQueries(['Report'])),
      ),
  });
}

export const reportsApi = serverApi.injectEndpoints({
  endpoints: builder => ({
    listMyReports: builder.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({queryArg: filter, pageParam}) => ({
        operation: 'listMyReports',
        query: {
          status: reportFilterStatuses[filter],
          cursor: pageParam ?? undefined,
          limit: pageSize,
        },
      }),
      providesTags: ['Report'],
    }),
    getReport: builder.query({
      query: id => ({operation: 'getReport', path: {id}}),
      providesTags: ['Report'],
    }),
    reverseGeocode: builder.query({
      query: ({lat, lon}) => ({operation: 'reverseGeocode', query: {lat, lon}}),
      keepUnusedDataFor: pinCacheSeconds,
    }),
    listNearbyReports: builder.query({
      query: query => ({operation: 'listNearbyReports', query}),
      keepUnusedDataFor: pinCacheSeconds,
    }),
    withdrawReport: defineReportAction(builder, 'withdrawReport'),
    reopenReport: defineReportAction(builder, 'reopenReport'),
    confirmReport: defineReportAction(builder, 'confirmReport'),
    followReport: defineReportAction(builder, 'followReport'),
    unfollowReport: builder.mutation({
      query: ({id}) => ({operation: 'unfollowReport', path: {id}}),
      onQueryStarted: async (_, {dispatch, queryFulfilled}) => {
        await Promise.allSettled([queryFulfilled]);
        dispatch(refreshQueries(['Report']));
      },
    }),
  }),
});

/** Leaves out a report that belongs on a page that has not been loaded. */
function upsertIntoPages({pages}, report) {
  const isOlder = other =>
    Date.parse(other.createdAt) <= Date.parse(report.createdAt);
  for (const {items} of pages) {
    const index = items.findIndex(item => item.id === report.id);
    if (index >= 0) {
      items[index] = report;
      return;
    }
  }
  const page = pages.find(
    ({items, nextCursor}) => !nextCursor || items.some(isOlder),
  );
  const newerCount = page?.items.filter(item => !isOlder(item)).length;
  page?.items.splice(newerCount, 0, report);
}

/** Writes `report` into its own cache entry and into every cached list. */
export function cacheReport(report) {
  const {updateQueryData, upsertQueryEntries} = reportsApi.util;
  return dispatch => {
    dispatch(
      upsertQueryEntries([
        {endpointName: 'getReport', arg: report.id, value: report},
      ]),
    );
    for (const filter of Object.keys(reportFilterStatuses)) {
      dispatch(
        updateQueryData('listMyReports', filter, data =>
          upsertIntoPages(data, report),
        ),
      );
    }
  };
}

export const {
  useListMyReportsInfiniteQuery,
  useGetReportQuery,
  useReverseGeocodeQuery,
  useListNearbyReportsQuery,
  useWithdrawReportMutation,
  useReopenReportMutation,
  useConfirmReportMutation,
  useFollowReportMutation,
  useUnfollowReportMutation,
} = reportsApi;
