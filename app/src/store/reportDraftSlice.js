import {createSlice} from '@reduxjs/toolkit';
import {userDataCleared} from './sessionSlice';

/**
 * @typedef {object} DraftLocation
 * @property {{lat: number, lon: number}} pin
 * @property {{lat: number, lon: number, accuracyM?: number}} [fix] Absent for a
 *   point that was chosen without a fix.
 * @property {string} [areaName] The area that was chosen from the list.
 * @property {boolean} isManual The user moved or chose the pin.
 * @property {number} updatedAtMs
 *
 * @typedef {object} ReportDraft
 * @property {?string} category
 * @property {string} description
 * @property {import('../services/deviceServices').StoredFile[]} photos
 * @property {?object} voiceNote A `StoredFile` with its `durationMs`.
 * @property {?DraftLocation} location
 */

/** @type {ReportDraft} */
const initialState = {
  category: null,
  description: '',
  photos: [],
  voiceNote: null,
  location: null,
};

/** The report that is being written. It is persisted, with its files in durable storage. */
export const reportDraftSlice = createSlice({
  name: 'reportDraft',
  initialState,
  reducers: {
    draftChanged: (draft, {payload: changes}) => ({...draft, ...changes}),
    draftCleared: () => initialState,
    /** A fix that arrives after the pin was set changes nothing. */
    draftFixReceived(draft, {payload: {lat, lon, accuracyM, timestampMs}}) {
      draft.location ??= {
        pin: {lat, lon},
        fix: {lat, lon, accuracyM},
        isManual: false,
        updatedAtMs: timestampMs,
      };
    },
  },
  extraReducers: builder =>
    builder.addCase(userDataCleared, () => initialState),
  selectors: {selectReportDraft: draft => draft},
});

export const {draftChanged, draftCleared, draftFixReceived} =
  reportDraftSlice.actions;
export const {selectReportDraft} = reportDraftSlice.selectors;
