import {createAsyncThunk} from '@reduxjs/toolkit';
import {selectDisplaySettings} from './preferencesSlice';
import {serverApi} from './serverApi';
import {
  profileChanged,
  profileSynced,
  selectIsSignedIn,
  selectPendingProfile,
  selectUser,
  sessionExpired,
  sessionStarted,
  userDataCleared,
} from './sessionSlice';

/** Sends the pending profile changes, and takes the server's profile, whose role may have changed. */
export const syncProfile = createAsyncThunk(
  'session/syncProfile',
  async (_, {dispatch, getState, extra: {apiClient}}) => {
    const sentChanges = selectPendingProfile(getState());
    const user = await sendProfileChanges(apiClient, sentChanges);
    dispatch(profileSynced({user, sentChanges}));
  },
  {condition: (_, {getState}) => selectIsSignedIn(getState())},
);

async function sendProfileChanges(apiClient, changes) {
  if (Object.keys(changes).length === 0) {
    return apiClient.getMe();
  }
  try {
    return await apiClient.updateMe({body: changes});
  } catch (error) {
    if (error.code !== 'validation_failed') {
      throw error;
    }
    // A refused field, such as a deleted home area, must not hold back the others.
    const validChanges = Object.entries(changes).filter(
      ([field]) => !(field in error.fieldErrors),
    );
    return apiClient.updateMe({body: Object.fromEntries(validChanges)});
  }
}

/** Applies profile `changes` at once; the server gets them now or on the next connection. */
export function changeProfile(changes) {
  return dispatch => {
    dispatch(profileChanged(changes));
    return dispatch(syncProfile());
  };
}

function clearUserData() {
  return (dispatch, _, {device}) => {
    dispatch(userDataCleared());
    dispatch(serverApi.util.resetApiState());
    return device.notifications.cancelAll();
  };
}

/** Starts a session, first erasing what another user left on the phone. */
export function signIn({token, user}) {
  return async (dispatch, getState, {device, credentials, outbox}) => {
    const previousUser = selectUser(getState());
    if (previousUser && previousUser.id !== user.id) {
      await dispatch(clearUserData());
    }
    await credentials.saveToken(token);
    await outbox.activate(user.id);
    dispatch(sessionStarted(user));
    dispatch(changeProfile(selectDisplaySettings(getState())));
    device.push.register({userId: user.id, token});
  };
}

/** Returns to Sign-in and keeps the user's data, so that unsent work survives. */
export function expireSession() {
  return async (dispatch, _, {device, credentials}) => {
    dispatch(sessionExpired());
    await Promise.all([credentials.removeToken(), device.push.unregister()]);
  };
}

/** Ends the session and erases the user's cache, unsent items and reminders. */
export function signOut() {
  return (dispatch, _, {outbox}) =>
    Promise.all([
      dispatch(expireSession()),
      outbox.clear(),
      dispatch(clearUserData()),
    ]);
}

/** Resumes the persisted session at launch, unless its token is gone. */
export function restoreSession() {
  return async (dispatch, getState, {device, credentials, outbox}) => {
    // The iOS keychain outlives an uninstall, so a token alone is not a session.
    if (!selectIsSignedIn(getState())) {
      return;
    }
    const token = await credentials.loadToken();
    if (token) {
      const userId = selectUser(getState()).id;
      // An unreadable outbox must not keep the app, and Emergency, from opening.
      await outbox.activate(userId).catch(() => {});
      device.push.register({userId, token});
    } else {
      dispatch(sessionExpired());
    }
  };
}
