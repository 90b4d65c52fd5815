import {createAsyncThunk, createSlice} from '@reduxjs/toolkit';

/** Fetches the deployment's public settings. */
export const fetchConfig = createAsyncThunk('city/fetchConfig', (_, {extra}) =>
  extra.apiClient.getConfig(),
);

/** Fetches the help centers, which an emergency needs offline and signed out. */
export const fetchHelpCenters = createAsyncThunk(
  'city/fetchHelpCenters',
  (_, {extra}) => extra.apiClient.listHelpCenters(),
);

/** Public data. Unlike the query cache, it is never evicted and survives sign-out. */
export const citySlice = createSlice({
  name: 'city',
  initialState: {
    config: {
      utcOffsetMinutes: 330,
      emergencyNumber: '112',
      otpChannels: ['sms', 'email'],
    },
    helpCenters: [],
  },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(fetchConfig.fulfilled, (state, {payload}) => {
        state.config = payload;
      })
      .addCase(fetchHelpCenters.fulfilled, (state, {payload}) => {
        state.helpCenters = payload.items;
      }),
  selectors: {
    selectConfig: state => state.config,
    selectHelpCenters: state => state.helpCenters,
  },
});

export const {selectConfig, selectHelpCenters} = citySlice.selectors;
