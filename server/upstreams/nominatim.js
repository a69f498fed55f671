import * as z from 'zod';
import { ApiError } from '../ApiError.js';
import { latitudeSchema, longitudeSchema } from '../coordinateSchemas.js';
import { fetchJson, parseReply } from './fetchJson.js';

const replySchema = z.array(
  z.object({ lat: latitudeSchema, lon: longitudeSchema, display_name: z.string() }),
);

export function createNominatimClient(baseUrl) {
  return async function geocodeAddress(text, signal) {
    const query = new URLSearchParams({
      q: text,
      format: 'jsonv2',
      countrycodes: 'us,ca',
      limit: 1,
      'accept-language': 'en',
    });
    const reply = await fetchJson('Nominatim', `${baseUrl}/search?${query}`, { signal });
    const [match] = parseReply(replySchema, reply);
    if (!match) throw new ApiError('address_not_found');
    return { lat: match.lat, lon: match.lon, label: match.display_name };
  };
}
