import {lazy, Suspense} from 'react';

import {Skeleton} from '../Skeleton';

const PointMap = lazy(async () => ({
  default: (await import('./PointMap')).PointMap,
}));

/** A PointMap that loads MapLibre on first use, which keeps it out of its page's bundle. */
export function LazyPointMap(props) {
  return (
    <Suspense fallback={<Skeleton height={props.height} />}>
      <PointMap {...props} />
    </Suspense>
  );
}
