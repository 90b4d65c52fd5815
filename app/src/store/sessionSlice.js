import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  /** Outlives an expired token, so that the same user gets their data back. */
  user: null,
  isSignedIn: false,
  /** Profile fields changed on this phone that the server has not confirmed. */
  pendingProfile: {},
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, {payload: user}) {
      state.user = {...user, ...state.pendingProfile};
      state.isSignedIn = true;
    },
    sessionExpired(state) {
      state.isSignedIn = false;
    },
    /** Every slice that holds one user's data resets on this action. */
    userDataCleared: () => initialState,
    profileChanged(state, {payload: changes}) {
      if (state.user) {
        Object.assign(state.user, changes);
        Object.assign(state.pendingProfile, changes);
      }
    },
    profileSynced(state, {payload: {user, sentChanges}}) {
      if (user.id !== state.user?.id) {
        return;
      }
      for (const [field, value] of Object.entries(sentChanges)) {
        if (state.pendingProfile[field] === value) {
          delete state.pendingProfile[field];
        }
      }
      state.user = {...user, ...state.pendingProfile};
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectIsSignedIn: state => state.isSignedIn,
    selectIsSessionExpired: state => state.user !== null && !state.isSignedIn,
    selectPendingProfile: state => state.pendingProfile,
  },
});

export const {
  sessionStarted,
  sessionExpired,
  userDataCleared,
  profileChanged,
  profileSynced,
} = sessionSlice.actions;
export const {
  selectUser,
  selectIsSignedIn,
  selectIsSessionExpired,
  selectPendingProfile,
} = sessionSlice.selectors;
