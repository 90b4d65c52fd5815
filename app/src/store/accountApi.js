import {serverApi} from './serverApi';

export const {
  useRequestOtpMutation,
  useVerifyOtpMutation,
  useRequestDeletionMutation,
  useListCitationsQuery,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    requestOtp: build.mutation({
      query: body => ({operation: 'requestOtp', body}),
    }),
    verifyOtp: build.mutation({
      query: body => ({operation: 'verifyOtp', body}),
    }),
    requestDeletion: build.mutation({
      query: () => ({operation: 'requestDeletion'}),
    }),
    listCitations: build.query({query: () => ({operation: 'listCitations'})}),
  }),
});
