import {colors as themes} from '@saaf/design-tokens';
import {useImperativeHandle, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle, Polyline, PROVIDER_GOOGLE} from 'react-native-maps';
import {toLatLng, toMapRegion, toNativeRegion, toPoint} from './coordinates';
import {createMapStyle} from './createMapStyle';
import {GoogleMapMarker} from './GoogleMapMarker';

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  userDot: {width: 18, height: 18, borderRadius: 9, borderWidth: 2},
});

function createUserMarker(position, colors) {
  const dotColors = {
    backgroundColor: colors.info,
    borderColor: colors.textPrimary,
  };
  return {
    ...position,
    version: colors.info,
    anchor: 'center',
    view: <View style={[styles.userDot, dotColors]} />,
  };
}

/** @param {import('../../deviceServices').MapViewProps} props */
export function GoogleMap({
  ref,
  initialRegion,
  accessibilityLabel,
  style,
  isInteractive = true,
  isHighContrast,
  markers = [],
  circle,
  line,
  userPosition,
  onPress,
  onRegionChange,
}) {
  const mapRef = useRef(null);
  const isReadyRef = useRef(false);
  const pendingRegionRef = useRef(null);
  const colors = isHighContrast ? themes.highContrast : themes.default;
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);

  // The native map cannot move its camera before it is ready.
  function animateToRegion(region) {
    if (isReadyRef.current) {
      mapRef.current.animateToRegion(toNativeRegion(region));
    } else {
      pendingRegionRef.current = region;
    }
  }

  useImperativeHandle(ref, () => ({animateToRegion}));

  function handleReady() {
    isReadyRef.current = true;
    onRegionChange?.(pendingRegionRef.current ?? initialRegion);
    if (pendingRegionRef.current) {
      animateToRegion(pendingRegionRef.current);
    }
  }

  function handlePress({nativeEvent}) {
    // A press on a marker also reaches the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toPoint(nativeEvent.coordinate));
    }
  }

  return (
    <View
      style={[styles.frame, {backgroundColor: colors.mapLand}, style]}
      pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialRegion={toNativeRegion(initialRegion)}
        customMapStyle={mapStyle}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={handlePress}
        onMapReady={handleReady}
        onRegionChangeComplete={region =>
          onRegionChange?.(toMapRegion(region))
        }>
        {circle && (
          <Circle
            center={toLatLng(circle)}
            radius={circle.radiusM}
            strokeColor={circle.strokeColor}
            fillColor={circle.fillColor}
          />
        )}
        {line && (
          <Polyline
            coordinates={line.points.map(toLatLng)}
            strokeColor={line.color}
            strokeWidth={3}
            lineDashPattern={[6, 6]}
          />
        )}
        {userPosition && (
          <GoogleMapMarker marker={createUserMarker(userPosition, colors)} />
        )}
        {markers.map(marker => (
          // A change of theme remounts the marker, which rasterizes it again.
          <GoogleMapMarker
            key={`${marker.id} ${isHighContrast}`}
            marker={marker}
          />
        ))}
      </MapView>
    </View>
  );
}
