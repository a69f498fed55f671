import { createNominatimClient } from './nominatim.js';
import { createOpenMeteoClient } from './openMeteo.js';
import { createValhallaClient } from './valhalla.js';

/** Returns a client for each engine that has a configured URL. There is no default. */
export function createUpstreams({ valhallaUrl, openMeteoUrl, nominatimUrl }) {
  return {
    ...(valhallaUrl && { fetchRoute: createValhallaClient(valhallaUrl) }),
    ...(openMeteoUrl && { fetchForecast: createOpenMeteoClient(openMeteoUrl) }),
    ...(nominatimUrl && { geocodeAddress: createNominatimClient(nominatimUrl) }),
  };
}
