import {useMutation, useQuery} from '@tanstack/react-query';
import {createContext, use} from 'react';

/** Holds `{api, apiUrl, SignInFooter}`; see renderDashboard. */
export const ServicesContext = createContext(null);

/** Returns the API client, which has one method per operationId. */
export function useApi() {
  return use(ServicesContext).api;
}

/**
 * Loads a read operation under the query key `[operationId, request]`.
 *
 * @param {string} operationId
 * @param {{path?: object, query?: object}} [request]
 * @param {object} [options] Passed to useQuery.
 */
export function useApiQuery(operationId, request = {}, options = {}) {
  const api = useApi();
  return useQuery({
    queryKey: [operationId, request],
    queryFn: ({signal}) => api[operationId]({...request, signal}),
    ...options,
  });
}

/**
 * Wraps a write operation: call `mutate({path, body})`. Every successful
 * mutation refetches the visible queries; see createQueryClient.
 *
 * @param {string} operationId
 * @param {object} [options] Passed to useMutation.
 */
export function useApiMutation(operationId, options = {}) {
  const api = useApi();
  return useMutation({
    mutationFn: request => api[operationId](request),
    ...options,
  });
}
