import {MapPinOff} from 'lucide-react';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSession} from '../../hooks/useSession';
import {useZoneOutlines} from '../../hooks/useZones';
import {getPolygonBounds} from '../../utils/geometry';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {createMap} from './createMap';
import {MapContext} from './useMap';
import {ZoneLayers} from './ZoneLayers';
import styles from './ZoneMap.module.css';

const fitPaddingPixels = 32;

/**
 * A map of the deployment's zones that needs no tile service. Its children are
 * MapLayer and MapMarker elements, or components that call useMap.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {number | string} [props.height] Without it, the map fills a flex column.
 * @param {number[]} [props.bounds] `[west, south, east, north]`; all zones by default. The view follows changes.
 * @param {number} [props.maxFitZoom]
 * @param {string[]} [props.highlightedZoneIds]
 * @param {boolean} [props.hasLabels]
 * @param {boolean} [props.hasScrollZoom] Off for a map inside scrolling content.
 * @param {import('react').ReactNode} [props.children]
 */
export function ZoneMap({
  label,
  height,
  bounds,
  maxFitZoom = 15,
  highlightedZoneIds = [],
  hasLabels = true,
  hasScrollZoom = height === undefined,
  children,
}) {
  const {t} = useTranslation();
  const {config} = useSession();
  const {outlines, query: outlinesQuery} = useZoneOutlines();
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const [isUnsupported, setIsUnsupported] = useState(false);

  const startMap = useEffectEvent(() => {
    try {
      return createMap({
        container: containerRef.current,
        styleUrl: config.mapStyleUrl,
        hasScrollZoom,
        locale: {
          'Map.Title': label,
          'NavigationControl.ZoomIn': t('map.zoomIn'),
          'NavigationControl.ZoomOut': t('map.zoomOut'),
        },
      });
    } catch {
      setIsUnsupported(true);
      return null;
    }
  });

  useEffect(() => {
    const newMap = startMap();
    newMap?.once('style.load', () => setMap(newMap));
    newMap?.on('dataloading', () => setIsDrawn(false));
    newMap?.on('idle', () => setIsDrawn(true));
    // Children clean up after this effect, and need a live map to do so.
    return () => queueMicrotask(() => newMap?.remove());
  }, []);

  const [west, south, east, north] =
    bounds ??
    getPolygonBounds(outlines.features.map(zone => zone.geometry)) ??
    [];
  useEffect(() => {
    if (west !== undefined) {
      map?.fitBounds([west, south, east, north], {
        padding: fitPaddingPixels,
        maxZoom: maxFitZoom,
        animate: false,
      });
    }
  }, [map, west, south, east, north, maxFitZoom]);

  return (
    <div
      aria-busy={outlinesQuery.isPending || (!isDrawn && !isUnsupported)}
      className={styles.frame}
      style={height && {height, flex: 'none'}}>
      <div ref={containerRef} className={styles.map} hidden={isUnsupported} />
      {isUnsupported && (
        <EmptyState icon={MapPinOff} title={t('map.unsupported')} />
      )}
      {map && outlinesQuery.isLoadingError && (
        <p className={styles.caption}>
          {t('map.zonesFailed')}
          <Button variant="text" onClick={() => outlinesQuery.refetch()}>
            {t('retry')}
          </Button>
        </p>
      )}
      {map && outlinesQuery.isSuccess && west === undefined && (
        <p className={styles.caption}>{t('map.noZones')}</p>
      )}
      {map && (
        <MapContext value={map}>
          <ZoneLayers
            outlines={outlines}
            highlightedZoneIds={highlightedZoneIds}
            hasLabels={hasLabels}
          />
          {children}
        </MapContext>
      )}
    </div>
  );
}
