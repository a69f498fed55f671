import compress from '@fastify/compress';
import * as z from 'zod';
import { findExactPlaces } from '@nightlot/domain/gazetteer.js';
import { ApiError, parseInput } from '../ApiError.js';
import { createUpstreamDeadline } from '../upstreams/fetchJson.js';
import { createPointSchema } from '../coordinateSchemas.js';

const querySchema = z
  .object({
    from: createPointSchema('from').optional(),
    start: z.string('start must be 1 to 200 characters').trim().min(1).max(200).optional(),
    to: createPointSchema('to'),
  })
  .refine(({ from, start }) => !from !== !start, 'Exactly one of from and start is required');

export async function registerDirectionsRoute(server, { gazetteer, upstreams }) {
  await server.register(compress, { encodings: ['gzip'] });

  async function resolveStart(text, signal) {
    const [town] = findExactPlaces(gazetteer, text);
    if (town) return { lat: town.lat, lon: town.lon, label: `${town.name}, ${town.region}` };
    if (!upstreams.geocodeAddress) {
      const message = 'Street addresses can’t be looked up. Enter a town or postal code.';
      throw new ApiError('not_configured', { message });
    }
    return upstreams.geocodeAddress(text, signal);
  }

  server.get('/route', async (request, reply) => {
    const { from, start, to } = parseInput(querySchema, request.query);
    if (!upstreams.fetchRoute) throw new ApiError('not_configured');
    // Geocoding and routing share one deadline.
    const signal = createUpstreamDeadline();
    const origin = from ?? (await resolveStart(start, signal));
    const route = await upstreams.fetchRoute(origin, to, signal);
    reply.header('cache-control', 'no-store');
    return { ...route, startLabel: origin.label ?? null };
  });
}
