import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getPointBounds} from '../../utils/geometry';
import {MapMarker} from './MapMarker';
import {useMap} from './useMap';
import {ZoneMap} from './ZoneMap';

const pointZoom = 13.5;

function PointSelection({point, onChange}) {
  const map = useMap();
  const handleClick = useEffectEvent(({lngLat}) =>
    onChange({lat: lngLat.lat, lon: lngLat.wrap().lng}),
  );

  useEffect(() => {
    const subscription = map.on('click', event => handleClick(event));
    return () => subscription.unsubscribe();
  }, [map]);

  // Typed coordinates can lie outside the view.
  const {lat, lon} = point ?? {};
  useEffect(() => {
    if (lat !== undefined && !map.getBounds().contains([lon, lat])) {
      map.setCenter([lon, lat]);
    }
  }, [map, lat, lon]);

  return null;
}

/**
 * A map around one optional `point`. With `onChange({lat, lon})`, a click or a
 * drag moves the point, and the view stays where the user left it.
 */
export function PointMap({point, onChange, ...mapProps}) {
  const {t} = useTranslation();
  const [initialPoint] = useState(point);
  const centerPoint = onChange ? initialPoint : point;
  return (
    <ZoneMap
      bounds={centerPoint && getPointBounds([centerPoint])}
      maxFitZoom={pointZoom}
      {...mapProps}>
      {onChange && <PointSelection point={point} onChange={onChange} />}
      {point && (
        <MapMarker
          lat={point.lat}
          lon={point.lon}
          label={t('map.pin')}
          onMove={onChange}
        />
      )}
    </ZoneMap>
  );
}
