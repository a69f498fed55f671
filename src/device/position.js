import * as Location from 'expo-location';

const WATCH_OPTIONS = {
  // Lower accuracies rely on Wi-Fi and cell lookups, which give no fix without a connection.
  accuracy: Location.Accuracy.High,
  timeInterval: 5000,
  distanceInterval: 25,
  mayShowUserSettingsDialog: false,
};

const convertToPoint = ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude });

export const position = {
  /** Resolves to 'granted', 'denied' or 'services_off'. */
  async checkAccess({ shouldPrompt }) {
    const { granted } = shouldPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    // Checked first, because iOS reports the permission as denied while services are off.
    if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
    return granted ? 'granted' : 'denied';
  },

  /**
   * Reports the last known position, if it is at most `maxAgeMs` old and no fix arrives first,
   * and then each fix. Returns the function that stops watching.
   */
  watchPosition({ maxAgeMs, onPosition, onError }) {
    let acceptsLastKnown = true;
    Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }).then(
      (location) => location && acceptsLastKnown && onPosition(convertToPoint(location)),
      // The watch below reports any failure that matters.
      () => {},
    );
    const subscriptionPromise = Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
      acceptsLastKnown = false;
      onPosition(convertToPoint(location));
    }).catch((error) => {
      onError(error);
      return null;
    });
    return () => {
      acceptsLastKnown = false;
      subscriptionPromise.then((subscription) => subscription?.remove());
    };
  },
};
