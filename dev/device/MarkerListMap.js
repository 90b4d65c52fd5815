import {useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

/**
 * A `MapView` for unit tests, with one button per marker. Its callbacks are
 * reachable through `fireEvent`: `press` and `regionChange` on the map, and
 * `dragEnd` on a marker.
 */
export function MarkerListMap({ref, markers = [], ...mapProps}) {
  useImperativeHandle(ref, () => ({animateToRegion() {}}));
  return (
    <View {...mapProps}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
          onDragEnd={marker.onDragEnd}>
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}
