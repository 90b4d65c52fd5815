import {createApi} from '@reduxjs/toolkit/query/react';
import {ApiError} from '@saaf/api-client';
import {v4 as createUuid} from 'uuid';

/** Runs `{operation, path, query, body}` on the API client; failures become serializable errors. */
async function runOperation({operation, ...request}, {extra, signal, type}) {
  const idempotencyKey = type === 'mutation' ? createUuid() : undefined;
  try {
    return {
      data: await extra.apiClient[operation]({
        idempotencyKey,
        signal,
        ...request,
      }),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const {status, code, params, fieldErrors, isTransient} = error;
    return {error: {status, code, params, fieldErrors, isTransient}};
  }
}

/**
 * The cache of server data, to which each feature adds its endpoints with `injectEndpoints`.
 * A query shows its cached result at once and refreshes it in the background.
 */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: runOperation,
  tagTypes: ['Report', 'Task', 'Shift', 'Facility', 'Notification', 'Alert'],
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** `infiniteQueryOptions` for an operation that returns `{items, nextCursor}`. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor ?? undefined,
  refetchCachedPages: false,
};

/** Returns the items of every loaded page of an infinite query's `data`. */
export function getPageItems(data) {
  return data?.pages.flatMap(page => page.items) ?? [];
}
