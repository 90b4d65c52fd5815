import {useEffect, useRef, useState} from 'react';
import {Marker} from 'react-native-maps';
import {toLatLng, toPoint} from './coordinates';

const anchors = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};

/** Long enough for SVG children to draw. Tracking for longer redraws each frame. */
const trackingDurationMs = 500;

/** @param {{marker: import('../../deviceServices').MapMarker}} props */
export function GoogleMapMarker({marker}) {
  const {lat, lon, version, onDragEnd} = marker;
  const markerRef = useRef(null);
  const [isTrackingView, setIsTrackingView] = useState(true);
  const [dragCount, setDragCount] = useState(0);

  useEffect(() => {
    setIsTrackingView(true);
    const timerId = setTimeout(
      () => setIsTrackingView(false),
      trackingDurationMs,
    );
    return () => clearTimeout(timerId);
  }, [version]);

  // The native marker stays where it was dropped, even if the caller refuses
  // the move and the coordinate prop does not change.
  useEffect(() => {
    if (dragCount > 0) {
      markerRef.current.setCoordinates(toLatLng({lat, lon}));
    }
  }, [dragCount, lat, lon]);

  function handleDragEnd({nativeEvent}) {
    onDragEnd(toPoint(nativeEvent.coordinate));
    setDragCount(count => count + 1);
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(marker)}
      anchor={anchors[marker.anchor ?? 'bottom']}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={isTrackingView}
      draggable={Boolean(onDragEnd)}
      onDragEnd={handleDragEnd}
      onPress={() => marker.onPress?.()}>
      {marker.view}
    </Marker>
  );
}
