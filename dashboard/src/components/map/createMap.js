import 'maplibre-gl/dist/maplibre-gl.css';

import {Map, NavigationControl, ScaleControl, setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';

setWorkerUrl(workerUrl);

const boundsOfIndia = [68, 6.5, 97.5, 36];

/** Draws nothing, so the container's background shows and no tile is requested. */
const blankStyle = {version: 8, sources: {}, layers: []};

/**
 * Creates a north-up map with zoom buttons and a scale. Throws without WebGL.
 *
 * @param {{container: HTMLElement, styleUrl?: string, locale: object, hasScrollZoom: boolean}} options
 */
export function createMap({container, styleUrl, locale, hasScrollZoom}) {
  const map = new Map({
    container,
    locale,
    style: styleUrl ?? blankStyle,
    bounds: boundsOfIndia,
    attributionControl: styleUrl ? {compact: true} : false,
    scrollZoom: hasScrollZoom,
    dragRotate: false,
    touchPitch: false,
    maxZoom: 19,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new NavigationControl({showCompass: false}), 'top-right');
  map.addControl(new ScaleControl(), 'bottom-left');

  if (styleUrl) {
    // An unreachable style must not hide the zones.
    const applyBlankStyle = () => map.setStyle(blankStyle);
    map.once('error', applyBlankStyle);
    map.once('style.load', () => map.off('error', applyBlankStyle));
  }
  return map;
}
