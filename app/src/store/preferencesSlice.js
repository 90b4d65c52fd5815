import {createSlice} from '@reduxjs/toolkit';
import {defaultLanguage} from '../languages';
import {profileChanged, sessionStarted} from './sessionSlice';

/** The settings that apply before sign-in and stay on the phone after sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    isOnboarded: false,
    display: {
      language: defaultLanguage,
      highContrast: false,
      textSize: 'standard',
    },
  },
  reducers: {
    onboardingCompleted(state) {
      state.isOnboarded = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, state => {
        state.isOnboarded = true;
      })
      .addCase(profileChanged, ({display}, {payload: changes}) => {
        for (const field of Object.keys(display)) {
          display[field] = changes[field] ?? display[field];
        }
      }),
  selectors: {
    selectIsOnboarded: state => state.isOnboarded,
    selectDisplaySettings: state => state.display,
  },
});

export const {onboardingCompleted} = preferencesSlice.actions;
export const {selectIsOnboarded, selectDisplaySettings} =
  preferencesSlice.selectors;
