export const DEV_SERVER_PORT = 8082;

export function createPreviewConfig(serverUrl = `http://127.0.0.1:${DEV_SERVER_PORT}`) {
  return {
    serverUrl,
    streetViewUrl: `${serverUrl}/sample/street-view?lat={lat}&lon={lon}`,
    webSearchUrl: 'https://duckduckgo.com/?q={query}',
    tripPlannerUrl: 'nightlot-planner://stops/add?lat={lat}&lon={lon}&name={name}',
    tripPlannerAppStoreUrl: `${serverUrl}/sample/store-page`,
    tripPlannerPlayStoreUrl: `${serverUrl}/sample/store-page`,
  };
}
