import clsx from 'clsx';
import {CircleDot} from 'lucide-react';
import {Marker} from 'maplibre-gl';
import {useEffect, useEffectEvent, useState} from 'react';
import {createPortal} from 'react-dom';

import {useMap} from './useMap';
import styles from './ZoneMap.module.css';

/**
 * A pin on the surrounding ZoneMap. `onMove({lat, lon})` makes it draggable.
 *
 * @param {object} props
 * @param {number} props.lat
 * @param {number} props.lon
 * @param {string} props.label
 * @param {'danger' | 'muted'} [props.tone]
 * @param {import('react').ElementType} [props.icon]
 * @param {(point: {lat: number, lon: number}) => void} [props.onMove]
 */
export function MapMarker({
  lat,
  lon,
  label,
  tone,
  icon: Icon = CircleDot,
  onMove,
}) {
  const map = useMap();
  const [marker] = useState(
    () =>
      new Marker({
        element: document.createElement('div'),
        anchor: 'bottom',
        draggable: Boolean(onMove),
      }),
  );
  const handleDragEnd = useEffectEvent(() => {
    const position = marker.getLngLat().wrap();
    onMove({lat: position.lat, lon: position.lng});
  });

  useEffect(() => {
    marker.setLngLat([lon, lat]);
    marker.getElement().setAttribute('role', 'img');
    marker.getElement().setAttribute('aria-label', label);
  }, [marker, lat, lon, label]);

  useEffect(() => {
    marker.addTo(map);
    const subscription = marker.on('dragend', () => handleDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(
    <span title={label} className={clsx(styles.pin, styles[tone])}>
      <Icon size={15} />
    </span>,
    marker.getElement(),
  );
}
