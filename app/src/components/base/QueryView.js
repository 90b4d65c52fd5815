import {ErrorState} from './ErrorState';
import {SkeletonList} from './Skeleton';
import {StaleNotice} from './StaleNotice';

/**
 * Renders `children(data)` for an RTK `query`, or its loading or error state. Cached data
 * outlasts a transient failure, but not a refusal such as 404.
 */
export function QueryView({query, skeleton = <SkeletonList />, children}) {
  const isRefused = query.isError && !query.error.isTransient;

  if (query.currentData !== undefined && !isRefused) {
    return (
      <>
        <StaleNotice query={query} />
        {children(query.currentData)}
      </>
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
