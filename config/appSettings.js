// The app's build-time settings. docs/releasing.md describes each variable.

const VARIABLES_BY_SETTING = {
  serverUrl: 'NIGHTLOT_SERVER_URL',
  streetViewUrl: 'NIGHTLOT_STREET_VIEW_URL',
  webSearchUrl: 'NIGHTLOT_WEB_SEARCH_URL',
  tripPlannerUrl: 'NIGHTLOT_TRIP_PLANNER_URL',
  tripPlannerAppStoreUrl: 'NIGHTLOT_TRIP_PLANNER_APP_STORE_URL',
  tripPlannerPlayStoreUrl: 'NIGHTLOT_TRIP_PLANNER_PLAY_STORE_URL',
  androidMapsKey: 'NIGHTLOT_ANDROID_MAPS_KEY',
};

const HTTPS_SETTINGS = ['serverUrl', 'streetViewUrl', 'webSearchUrl'];
const REQUIRED_PLACEHOLDERS = { streetViewUrl: ['{lat}', '{lon}'], webSearchUrl: ['{query}'] };

export function readAppSettings(environment) {
  return Object.fromEntries(
    Object.entries(VARIABLES_BY_SETTING).map(([setting, variable]) => [
      setting,
      environment[variable]?.trim() || undefined,
    ]),
  );
}

/** Returns one sentence for each reason why `settings` must not be released. */
export function findReleaseProblems(settings) {
  return Object.entries(VARIABLES_BY_SETTING).flatMap(([setting, variable]) => {
    const value = settings[setting];
    if (!value) return `${variable} is not set`;
    if (HTTPS_SETTINGS.includes(setting) && URL.parse(value)?.protocol !== 'https:') {
      return `${variable} must be an https:// URL`;
    }
    return (REQUIRED_PLACEHOLDERS[setting] ?? [])
      .filter((placeholder) => !value.includes(placeholder))
      .map((placeholder) => `${variable} must contain ${placeholder}`);
  });
}
