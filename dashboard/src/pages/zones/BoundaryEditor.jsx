import {useEffect, useEffectEvent} from 'react';
import {TerraDraw, TerraDrawPolygonMode, TerraDrawSelectMode} from 'terra-draw';
import {TerraDrawMapLibreGLAdapter} from 'terra-draw-maplibre-gl-adapter';

import {useMap} from '../../components/map/useMap';
import {useTheme} from '../../styles/theme';

const snapDistancePixels = 14;

function createEditor(map, colors) {
  return new TerraDraw({
    adapter: new TerraDrawMapLibreGLAdapter({map}),
    modes: [
      new TerraDrawPolygonMode({
        pointerDistance: snapDistancePixels,
        showCoordinatePoints: true,
        styles: {
          fillColor: colors.accent,
          outlineColor: colors.accent,
          outlineWidth: 2,
          closingPointColor: colors.textPrimary,
          coordinatePointColor: colors.accent,
        },
      }),
      new TerraDrawSelectMode({
        pointerDistance: snapDistancePixels,
        allowManualDeselection: false,
        keyEvents: null,
        flags: {
          polygon: {
            feature: {
              coordinates: {draggable: true, midpoints: {draggable: true}},
            },
          },
        },
        styles: {
          selectedPolygonColor: colors.accent,
          selectedPolygonOutlineColor: colors.accent,
          selectedPolygonOutlineWidth: 2,
          selectionPointColor: colors.textPrimary,
          midPointColor: colors.accent,
        },
      }),
    ],
  });
}

/**
 * Draws a polygon on the surrounding ZoneMap, or adjusts the corners of
 * `polygon` once there is one. Each finished change calls `onChange`.
 */
export function BoundaryEditor({polygon, onChange}) {
  const map = useMap();
  const {colors} = useTheme();
  const hasPolygon = Boolean(polygon);
  const getPolygon = useEffectEvent(() => polygon);
  const handleFinish = useEffectEvent(geometry => onChange(geometry));

  useEffect(() => {
    const editor = createEditor(map, colors);
    editor.start();
    editor.on('finish', id =>
      handleFinish(editor.getSnapshotFeature(id).geometry),
    );
    if (hasPolygon) {
      const [{id, valid}] = editor.addFeatures([
        {
          type: 'Feature',
          geometry: getPolygon(),
          properties: {mode: 'polygon'},
        },
      ]);
      if (valid) {
        editor.selectFeature(id);
      }
    } else {
      editor.setMode('polygon');
    }
    return () => editor.stop();
  }, [map, colors, hasPolygon]);

  return null;
}
