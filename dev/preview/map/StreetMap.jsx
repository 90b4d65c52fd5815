import {colors as themes} from '@saaf/design-tokens';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {drawStreets} from './drawStreets';
import {fitRegion, getRegion, offsetPoint} from './projection';
import {StreetMapMarker} from './StreetMapMarker';
import {StreetMapShapes} from './StreetMapShapes';
import {useDrag} from './useDrag';

const zoomPerWheelPixel = 1.002;
const maxRegionDegrees = 20;

function Viewport({region, setRegion, size, colors, mapProps}) {
  const {
    isInteractive = true,
    markers = [],
    onPress,
    onRegionChange,
  } = mapProps;
  const canvas = useRef(null);
  const restingCamera = fitRegion(region, size);

  function panCamera({x, y}) {
    const center = offsetPoint(restingCamera, {x: -x, y: -y}, restingCamera);
    return {...restingCamera, ...center};
  }

  function pressMap(event) {
    const bounds = event.currentTarget.getBoundingClientRect();
    const x = event.clientX - bounds.left - size.width / 2;
    const y = event.clientY - bounds.top - size.height / 2;
    onPress?.(offsetPoint(restingCamera, {x, y}, restingCamera));
  }

  function zoomMap(event) {
    const scale = zoomPerWheelPixel ** event.deltaY;
    const latDelta = region.latDelta * scale;
    if (latDelta < maxRegionDegrees) {
      setRegion({...region, latDelta, lonDelta: region.lonDelta * scale});
    }
  }

  const {offset, handlers} = useDrag({
    onTap: pressMap,
    onDragEnd: distance => setRegion(getRegion(panCamera(distance), size)),
  });
  const camera = panCamera(offset);

  const reportRegion = useEffectEvent(() =>
    onRegionChange?.(getRegion(restingCamera, size)),
  );
  useEffect(() => {
    reportRegion();
  }, [region, size]);
  useEffect(() => drawStreets(canvas.current, camera, size, colors));

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        userSelect: 'none',
        touchAction: 'none',
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}
      onWheel={zoomMap}
      {...handlers}>
      <canvas ref={canvas} style={{position: 'absolute', ...size}} />
      <StreetMapShapes {...mapProps} {...{camera, size, colors}} />
      {markers.map(marker => (
        <StreetMapMarker key={marker.id} {...{marker, camera, size}} />
      ))}
    </div>
  );
}

/**
 * The preview's `MapView`: drag to pan, scroll to zoom.
 *
 * @param {import('../../../app/src/services/deviceServices').MapViewProps} props
 */
export function StreetMap({ref, ...mapProps}) {
  const [region, setRegion] = useState(mapProps.initialRegion);
  const [size, setSize] = useState(null);
  const colors = mapProps.isHighContrast ? themes.highContrast : themes.default;
  useImperativeHandle(ref, () => ({animateToRegion: setRegion}), []);

  function measureMap({nativeEvent: {layout}}) {
    // A hidden screen measures 0 by 0.
    if (layout.width > 0 && layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  return (
    <View
      role="group"
      aria-label={mapProps.accessibilityLabel}
      style={[{backgroundColor: colors.mapLand}, mapProps.style]}
      onLayout={measureMap}>
      {size && <Viewport {...{region, setRegion, size, colors, mapProps}} />}
    </View>
  );
}
