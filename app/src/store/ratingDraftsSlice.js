import {createSlice} from '@reduxjs/toolkit';
import {userDataCleared} from './sessionSlice';

const emptyDraft = {stars: 0, comment: '', photos: []};

/** Unsent ratings by facility id. They survive going back, and Android killing the app behind the camera. */
export const ratingDraftsSlice = createSlice({
  name: 'ratingDrafts',
  initialState: {},
  reducers: {
    ratingDraftChanged(state, {payload: {facilityId, ...changes}}) {
      state[facilityId] = {...emptyDraft, ...state[facilityId], ...changes};
    },
    ratingDraftCleared(state, {payload: facilityId}) {
      delete state[facilityId];
    },
  },
  extraReducers: builder => builder.addCase(userDataCleared, () => ({})),
  selectors: {
    selectRatingDraft: (state, facilityId) => state[facilityId] ?? emptyDraft,
  },
});

export const {ratingDraftChanged, ratingDraftCleared} =
  ratingDraftsSlice.actions;
export const {selectRatingDraft} = ratingDraftsSlice.selectors;
