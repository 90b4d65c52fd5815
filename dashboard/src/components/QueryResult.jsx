import {ErrorState} from './EmptyState';
import {Skeleton} from './Skeleton';

/**
 * Renders `children(data)` once `query` has data, and until then its skeleton
 * or its error. Data stays visible when a background refetch fails.
 */
export function QueryResult({
  query,
  skeleton = <Skeleton height={56} count={4} />,
  children,
}) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
