import {combineReducers} from '@reduxjs/toolkit';
import {createMigrate, createTransform, persistReducer} from 'redux-persist';
import {citySlice} from './citySlice';
import {completionDraftsSlice} from './completionDraftsSlice';
import {deviceStatusSlice} from './deviceStatusSlice';
import {limitCache} from './limitCache';
import {locationSlice} from './locationSlice';
import {preferencesSlice} from './preferencesSlice';
import {ratingDraftsSlice} from './ratingDraftsSlice';
import {reportDraftSlice} from './reportDraftSlice';
import {serverApi} from './serverApi';
import {sessionSlice} from './sessionSlice';

/** To change the shape of a persisted slice, add `[version]: state => state` under the next version. */
const stateMigrations = {};
const stateVersion = Math.max(1, ...Object.keys(stateMigrations));

/** Increase it when a response changes shape: a cache of another version is discarded. */
const cacheVersion = 1;
const cacheWriteIntervalMs = 250;

// With the default timeout, a slow storage read is treated as empty and then overwritten.
const readTimeout = 0;

function createCacheReducer(storage) {
  return persistReducer(
    {
      key: 'cache',
      storage,
      timeout: readTimeout,
      throttle: cacheWriteIntervalMs,
      version: cacheVersion,
      migrate: async cache =>
        cache?._persist.version === cacheVersion ? cache : undefined,
      whitelist: ['queries'],
      transforms: [
        createTransform(queries => limitCache(queries), null, {
          whitelist: ['queries'],
        }),
      ],
    },
    serverApi.reducer,
  );
}

/** Combines the slices and persists them in `storage`, the query cache under a key of its own. */
export function createRootReducer(storage) {
  return persistReducer(
    {
      key: 'state',
      storage,
      timeout: readTimeout,
      version: stateVersion,
      migrate: createMigrate(stateMigrations),
      blacklist: ['deviceStatus', 'serverApi'],
    },
    combineReducers({
      city: citySlice.reducer,
      completionDrafts: completionDraftsSlice.reducer,
      deviceStatus: deviceStatusSlice.reducer,
      location: locationSlice.reducer,
      preferences: preferencesSlice.reducer,
      ratingDrafts: ratingDraftsSlice.reducer,
      reportDraft: reportDraftSlice.reducer,
      serverApi: createCacheReducer(storage),
      session: sessionSlice.reducer,
    }),
  );
}
