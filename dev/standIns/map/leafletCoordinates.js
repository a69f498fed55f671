export function convertToLatLng({ latitude, longitude }) {
  return [latitude, longitude];
}

export function createCoordinateEvent({ lat, lng }) {
  return { nativeEvent: { coordinate: { latitude: lat, longitude: lng } } };
}

/** As on Android, a region's centre is the midpoint of the visible bounds. */
export function readRegion(map) {
  const bounds = map.getBounds();
  return {
    latitude: bounds.getCenter().lat,
    longitude: bounds.getCenter().lng,
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}

export function showRegion(map, { latitude, longitude, latitudeDelta, longitudeDelta }) {
  const southWest = [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2];
  const northEast = [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2];
  map.fitBounds([southWest, northEast], { animate: false });
}
