import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {MapLayer} from '../../components/map/MapLayer';
import {ZoneMap} from '../../components/map/ZoneMap';
import {useTheme} from '../../styles/theme';
import {getBounds} from '../../utils/geometry';

function listPositions({geometry: {type, coordinates}}) {
  return type === 'Point' ? [coordinates] : coordinates.flat(2);
}

/** Draws the rows of a preview over the stored zones, colored by outcome. */
export function PreviewMap({rows, hasPolygons}) {
  const {t} = useTranslation('import');
  const {colors} = useTheme();
  const {data, bounds} = useMemo(() => {
    const features = rows
      .filter(row => row.geometry)
      .map(({geometry, outcome}) => ({
        type: 'Feature',
        geometry,
        properties: {outcome},
      }));
    const accepted = features.filter(
      ({properties}) => properties.outcome !== 'skipped',
    );
    return {
      data: {type: 'FeatureCollection', features},
      bounds: getBounds(
        (accepted.length > 0 ? accepted : features).flatMap(listPositions),
      ),
    };
  }, [rows]);

  const color = [
    'match',
    ['get', 'outcome'],
    'created',
    colors.accent,
    'updated',
    colors.info,
    colors.textDanger,
  ];
  const polygonLayers = [
    {type: 'fill', paint: {'fill-color': color, 'fill-opacity': 0.18}},
    {type: 'line', paint: {'line-color': color, 'line-width': 1}},
  ];
  const radius = ['interpolate', ['linear'], ['zoom'], 9, 2, 15, 6];
  const pointLayers = [
    {type: 'circle', paint: {'circle-color': color, 'circle-radius': radius}},
  ];
  return (
    <ZoneMap
      label={t('mapLabel')}
      bounds={bounds}
      maxFitZoom={13}
      hasLabels={!hasPolygons}>
      <MapLayer
        id="import"
        data={data}
        layers={hasPolygons ? polygonLayers : pointLayers}
      />
    </ZoneMap>
  );
}
