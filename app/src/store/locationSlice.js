import {createSlice} from '@reduxjs/toolkit';
import {userDataCleared} from './sessionSlice';

const initialState = {lastFix: null};

/** The last known fix: the fallback of an emergency alert and of distance ordering. */
export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    fixReceived(state, {payload: fix}) {
      state.lastFix = fix;
    },
  },
  extraReducers: builder =>
    builder.addCase(userDataCleared, () => initialState),
  selectors: {selectLastFix: state => state.lastFix},
});

export const {fixReceived} = locationSlice.actions;
export const {selectLastFix} = locationSlice.selectors;
