import {createSlice} from '@reduxjs/toolkit';
import {userDataCleared} from './sessionSlice';

/** The after-photo, its fix and the note of each task that is being completed, by task id. */
export const completionDraftsSlice = createSlice({
  name: 'completionDrafts',
  initialState: {},
  reducers: {
    completionDraftChanged(drafts, {payload: {taskId, ...changes}}) {
      drafts[taskId] = {...drafts[taskId], ...changes};
    },
    completionDraftCleared(drafts, {payload: taskId}) {
      delete drafts[taskId];
    },
  },
  extraReducers: builder => builder.addCase(userDataCleared, () => ({})),
  selectors: {selectCompletionDraft: (drafts, taskId) => drafts[taskId]},
});

export const {completionDraftChanged, completionDraftCleared} =
  completionDraftsSlice.actions;
export const {selectCompletionDraft} = completionDraftsSlice.selectors;
