import {MutationCache, QueryClient} from '@tanstack/react-query';

const maxRetryCount = 2;

/**
 * Creates the cache of server data. A successful mutation refetches every
 * query except those with `meta.isReferenceData`, which are large and change
 * rarely: their editors invalidate them by key.
 */
export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      // 'always' reports a network failure instead of pausing without a message.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          Boolean(error.isTransient) && failureCount < maxRetryCount,
      },
      mutations: {networkMode: 'always'},
    },
    mutationCache: new MutationCache({
      onSuccess() {
        queryClient.invalidateQueries({
          predicate: query => !query.meta?.isReferenceData,
        });
      },
    }),
  });
  return queryClient;
}
