import {useQueryClient} from '@tanstack/react-query';

import {useApi} from '../../hooks/useApi';

/**
 * Returns a function that calls an administrator's write operation and then
 * invalidates the reference data, which other mutations leave cached.
 */
export function useRecordWriter() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (operationId, request) => {
    const response = await api[operationId](request);
    queryClient.invalidateQueries({
      predicate: query => Boolean(query.meta?.isReferenceData),
    });
    return response;
  };
}
