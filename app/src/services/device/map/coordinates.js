/** Converts a `Point` to the `LatLng` of react-native-maps. */
export function toLatLng({lat, lon}) {
  return {latitude: lat, longitude: lon};
}

/** Converts a `LatLng` to a `Point`. */
export function toPoint({latitude, longitude}) {
  return {lat: latitude, lon: longitude};
}

/** Converts a `MapRegion` to the `Region` of react-native-maps. */
export function toNativeRegion(region) {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lonDelta,
  };
}

/** Converts a `Region` to a `MapRegion`. */
export function toMapRegion(region) {
  return {
    ...toPoint(region),
    latDelta: region.latitudeDelta,
    lonDelta: region.longitudeDelta,
  };
}
