import {cursorPagination, serverApi} from './serverApi';

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadCountQuery,
  useMarkNotificationsReadMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({pageParam}) => ({
        operation: 'listNotifications',
        query: {cursor: pageParam},
      }),
      providesTags: ['Notification'],
    }),
    getUnreadCount: build.query({
      query: () => ({operation: 'listNotifications', query: {limit: 1}}),
      transformResponse: page => page.unreadCount,
      providesTags: ['Notification', {type: 'Notification', id: 'unreadCount'}],
    }),
    // The open list is not refreshed, so that it keeps showing which rows are new.
    markNotificationsRead: build.mutation({
      query: ids => ({operation: 'markNotificationsRead', body: {ids}}),
      invalidatesTags: [{type: 'Notification', id: 'unreadCount'}],
    }),
  }),
});
