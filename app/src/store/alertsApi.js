import {serverApi} from './serverApi';

export const {useGetAlertQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    getAlert: build.query({
      query: id => ({operation: 'getAlert', path: {id}}),
      providesTags: ['Alert'],
    }),
  }),
});
