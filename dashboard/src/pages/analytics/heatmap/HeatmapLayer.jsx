import {useEffect, useMemo, useState} from 'react';
import {useNavigate} from 'react-router';

import {MapLayer} from '../../../components/map/MapLayer';
import {useMap} from '../../../components/map/useMap';
import {useAnalyticsFilter} from '../useAnalyticsFilter';
import {useAnalyticsText} from '../useAnalyticsText';
import styles from './Heatmap.module.css';
import {buildSquares, getScale, levelColors} from './heatmapGrid';

const sourceId = 'heatmap';
const fillLayerId = `${sourceId}-0`;
const minSquarePixels = 7;
const degreesPerPixelAtZoom0 = 360 / 512;

// An inset square with cut corners, in fractions of a square's side.
const outline = [
  [0.2, 0.07],
  [0.8, 0.07],
  [0.93, 0.2],
  [0.93, 0.8],
  [0.8, 0.93],
  [0.2, 0.93],
  [0.07, 0.8],
  [0.07, 0.2],
  [0.2, 0.07],
];

const layers = [
  {type: 'fill', paint: {'fill-color': ['get', 'color'], 'fill-opacity': 0.92}},
];

function createFeature({count, level, bounds}) {
  const [west, south, east] = bounds;
  const size = east - west;
  const ring = outline.map(([x, y]) => [west + x * size, south + y * size]);
  return {
    type: 'Feature',
    geometry: {type: 'Polygon', coordinates: [ring]},
    properties: {count, color: levelColors[level], bbox: bounds.join(',')},
  };
}

function useZoom(map) {
  const [zoom, setZoom] = useState(() => map.getZoom());
  useEffect(() => {
    const subscription = map.on('zoomend', () => setZoom(map.getZoom()));
    return () => subscription.unsubscribe();
  }, [map]);
  return zoom;
}

function SquareTooltip() {
  const {t, formatNumber} = useAnalyticsText();
  const map = useMap();
  const [hovered, setHovered] = useState(null);
  useEffect(() => {
    const subscriptions = [
      map.on('mousemove', fillLayerId, ({point, features}) =>
        setHovered({point, count: features[0].properties.count}),
      ),
      map.on('mouseleave', fillLayerId, () => setHovered(null)),
    ];
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [map]);

  return (
    hovered && (
      <span
        className={styles.tooltip}
        style={{left: hovered.point.x, top: hovered.point.y}}>
        {t('reportCount', {
          count: hovered.count,
          number: formatNumber(hovered.count),
        })}
      </span>
    )
  );
}

/** The squares of a heatmap on a ZoneMap. A click opens a square's complaints. */
export function HeatmapLayer({heatmap}) {
  const map = useMap();
  const navigate = useNavigate();
  const {getLink} = useAnalyticsFilter();
  const degreesPerPixel = degreesPerPixelAtZoom0 / 2 ** useZoom(map);
  const scale = getScale(heatmap, minSquarePixels * degreesPerPixel);
  const data = useMemo(
    () => ({
      type: 'FeatureCollection',
      features: buildSquares(heatmap, scale).map(createFeature),
    }),
    [heatmap, scale],
  );

  // Labels stay legible above the squares.
  useEffect(() => {
    const labelLayerId = map
      .getLayersOrder()
      .find(id => map.getLayer(id).type === 'symbol');
    map.moveLayer(fillLayerId, labelLayerId);
  }, [map]);

  return (
    <>
      <MapLayer
        id={sourceId}
        data={data}
        layers={layers}
        onFeatureClick={({properties}) =>
          navigate(
            getLink('/complaints', {queue: 'all', bbox: properties.bbox}),
          )
        }
      />
      <SquareTooltip />
    </>
  );
}
