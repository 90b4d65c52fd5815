import {useEffect, useEffectEvent} from 'react';

import {useMap} from './useMap';

const emptyCollection = {type: 'FeatureCollection', features: []};

/**
 * Draws GeoJSON `data` on the surrounding ZoneMap, above its earlier siblings.
 *
 * @param {object} props
 * @param {string} props.id Unique within the map.
 * @param {object} props.data Memoize it: each new object is parsed again.
 * @param {Array<{type: string, paint?: object, layout?: object, minzoom?: number}>} props.layers
 *   MapLibre layers without `id` and `source`. Only `paint` may change later.
 * @param {(feature: object) => void} [props.onFeatureClick] Listens on the first layer.
 */
export function MapLayer({id, data, layers, onFeatureClick}) {
  const map = useMap();
  const isClickable = Boolean(onFeatureClick);
  const getLayers = useEffectEvent(() => layers);
  const handleClick = useEffectEvent(event =>
    onFeatureClick(event.features[0]),
  );

  useEffect(() => {
    map.addSource(id, {type: 'geojson', data: emptyCollection});
    const layerIds = getLayers().map((layer, index) => {
      map.addLayer({...layer, id: `${id}-${index}`, source: id});
      return `${id}-${index}`;
    });
    return () => {
      layerIds.forEach(layerId => map.removeLayer(layerId));
      map.removeSource(id);
    };
  }, [map, id]);

  useEffect(() => {
    map.getSource(id).setData(data);
  }, [map, id, data]);

  // MapLibre ignores a paint value that equals the current one.
  useEffect(() => {
    layers.forEach(({paint = {}}, index) =>
      Object.entries(paint).forEach(([name, value]) =>
        map.setPaintProperty(`${id}-${index}`, name, value),
      ),
    );
  }, [map, id, layers]);

  useEffect(() => {
    if (!isClickable) {
      return undefined;
    }
    const setCursor = cursor => {
      map.getCanvas().style.cursor = cursor;
    };
    const subscriptions = [
      map.on('click', `${id}-0`, event => handleClick(event)),
      map.on('mouseenter', `${id}-0`, () => setCursor('pointer')),
      map.on('mouseleave', `${id}-0`, () => setCursor('')),
    ];
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [map, id, isClickable]);

  return null;
}
