import {createSlice} from '@reduxjs/toolkit';

/** What the operating system last reported. It is not persisted. */
export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState: {isOnline: true, isAppActive: true, permissions: {}},
  reducers: {
    connectivityChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
    appActivityChanged(state, {payload: isAppActive}) {
      state.isAppActive = isAppActive;
    },
    permissionChanged(state, {payload: {name, status}}) {
      // Android reports a refusal only from a request; a later check says `undetermined`.
      if (
        status !== 'undetermined' ||
        !['denied', 'blocked'].includes(state.permissions[name])
      ) {
        state.permissions[name] = status;
      }
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsAppActive: state => state.isAppActive,
    selectPermissionStatus: (state, name) => state.permissions[name],
  },
});

export const {connectivityChanged, appActivityChanged, permissionChanged} =
  deviceStatusSlice.actions;
export const {selectIsOnline, selectIsAppActive, selectPermissionStatus} =
  deviceStatusSlice.selectors;
