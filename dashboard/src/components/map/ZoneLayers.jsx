import {useMemo} from 'react';

import {useAreas} from '../../hooks/useZones';
import {useTheme} from '../../styles/theme';
import {createPointCollection, getPolygonBounds} from '../../utils/geometry';
import {MapLayer} from './MapLayer';

const minAreaLabelZoom = 13;

// A style without `glyphs` draws text with the browser's fonts.
function createLabelLayer(colors, layout) {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Plus Jakarta Sans'],
      'text-size': 12,
      ...layout,
    },
    paint: {
      'text-color': colors.textSecondary,
      'text-halo-color': colors.mapLand,
      'text-halo-width': 1.5,
    },
  };
}

function NameLabels({outlines}) {
  const {colors} = useTheme();
  const areas = useAreas();
  const areaPoints = useMemo(() => createPointCollection(areas), [areas]);
  const zonePoints = useMemo(
    () =>
      createPointCollection(
        outlines.features.map(({geometry, properties}) => {
          const [west, south, east, north] = getPolygonBounds([geometry]);
          return {
            ...properties,
            lon: (west + east) / 2,
            lat: (south + north) / 2,
          };
        }),
      ),
    [outlines],
  );

  return (
    <>
      <MapLayer
        id="area-labels"
        data={areaPoints}
        layers={[
          {
            type: 'circle',
            paint: {'circle-radius': 2.5, 'circle-color': colors.controlBorder},
          },
          createLabelLayer(colors, {
            'text-anchor': 'top',
            'text-offset': [0, 0.5],
          }),
        ].map(layer => ({...layer, minzoom: minAreaLabelZoom}))}
      />
      <MapLayer
        id="zone-labels"
        data={zonePoints}
        layers={[
          {
            ...createLabelLayer(colors, {'text-padding': 12}),
            maxzoom: minAreaLabelZoom,
          },
        ]}
      />
    </>
  );
}

/** The zone outlines of a ZoneMap, with the names of zones or, close up, areas. */
export function ZoneLayers({outlines, highlightedZoneIds, hasLabels}) {
  const {colors} = useTheme();
  const selectByHighlight = (highlightedValue, otherValue) => [
    'case',
    ['in', ['get', 'id'], ['literal', highlightedZoneIds]],
    highlightedValue,
    otherValue,
  ];

  return (
    <>
      <MapLayer
        id="zones"
        data={outlines}
        layers={[
          {
            type: 'fill',
            paint: {
              'fill-color': selectByHighlight(
                colors.accent,
                colors.textPrimary,
              ),
              'fill-opacity': selectByHighlight(0.14, 0.04),
            },
          },
          {
            type: 'line',
            paint: {
              'line-color': selectByHighlight(
                colors.accent,
                colors.controlBorder,
              ),
              'line-opacity': selectByHighlight(1, 0.55),
              'line-width': selectByHighlight(1.5, 1),
            },
          },
        ]}
      />
      {hasLabels && <NameLabels outlines={outlines} />}
    </>
  );
}
