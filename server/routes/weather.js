import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { roundCoordinate } from '@nightlot/domain/geo.js';
import { ApiError, parseInput } from '../ApiError.js';
import { createUpstreamDeadline } from '../upstreams/fetchJson.js';
import { latitudeSchema, longitudeSchema } from '../coordinateSchemas.js';

const CACHE_TTL_MS = 10 * 60 * 1000;
// About 1 km, which is finer than the forecast models' grids.
const CACHE_KEY_DECIMALS = 2;

const querySchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

export async function registerWeatherRoute(server, { upstreams }) {
  const forecastCache = new LRUCache({
    max: 10_000,
    ttl: CACHE_TTL_MS,
    fetchMethod: (key, staleValue, { context: point }) =>
      upstreams.fetchForecast(point, createUpstreamDeadline()),
  });

  server.get('/weather', async (request) => {
    const query = parseInput(querySchema, request.query);
    if (!upstreams.fetchForecast) throw new ApiError('not_configured');
    const lat = roundCoordinate(query.lat, CACHE_KEY_DECIMALS);
    const lon = roundCoordinate(query.lon, CACHE_KEY_DECIMALS);
    return forecastCache.fetch(`${lat},${lon}`, { context: { lat, lon } });
  });
}
