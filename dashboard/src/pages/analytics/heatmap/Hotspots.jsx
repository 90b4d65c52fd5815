import {ChevronRight} from 'lucide-react';
import {Link} from 'react-router';

import {MutedText} from '../../../components/Layout';
import {SkeletonBlock} from '../../../components/Skeleton';
import {useApiQuery} from '../../../hooks/useApi';
import {useAnalyticsFilter} from '../useAnalyticsFilter';
import {useAnalyticsText} from '../useAnalyticsText';
import styles from './Heatmap.module.css';
import {buildSquares, getScale} from './heatmapGrid';

const hotspotCount = 10;
// About 400 m, which is a few streets.
const hotspotSizeDegrees = 1 / 256;

function Hotspot({square}) {
  const {t, formatNumber, formatCoordinates} = useAnalyticsText();
  const {getLink} = useAnalyticsFilter();
  const [west, south, east, north] = square.bounds;
  const center = {lat: (south + north) / 2, lon: (west + east) / 2};
  const geocoding = useApiQuery(
    'reverseGeocode',
    {query: center},
    {staleTime: Infinity},
  );
  return (
    <li aria-busy={geocoding.isPending}>
      <Link
        className={styles.hotspot}
        to={getLink('/complaints', {
          queue: 'all',
          bbox: square.bounds.join(','),
        })}>
        <span className={styles.hotspotLines}>
          {geocoding.isPending ? (
            <SkeletonBlock />
          ) : (
            <span>{geocoding.data?.address ?? formatCoordinates(center)}</span>
          )}{' '}
          <MutedText isSmall>
            {t('reportCount', {
              count: square.count,
              number: formatNumber(square.count),
            })}
          </MutedText>
        </span>
        <ChevronRight size={17} />
      </Link>
    </li>
  );
}

/** The busiest squares as links, which also serve those who cannot use the map. */
export function Hotspots({heatmap}) {
  const squares = buildSquares(heatmap, getScale(heatmap, hotspotSizeDegrees));
  return (
    <ol className={styles.hotspots}>
      {squares.slice(0, hotspotCount).map(square => (
        <Hotspot key={square.bounds.join()} square={square} />
      ))}
    </ol>
  );
}
