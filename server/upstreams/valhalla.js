import polylineCodec from '@mapbox/polyline';
import * as z from 'zod';
import { ApiError } from '../ApiError.js';
import { fetchJson, parseReply } from './fetchJson.js';

// Valhalla's default of 35 km would route from a road far from the traveller.
const SNAP_CUTOFF_METERS = 5000;
const POLYLINE_DECIMALS = 6;
// Too far apart, unconnected regions, no road near a point, no path.
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 442];

const replySchema = z.object({
  trip: z.object({
    summary: z.object({ length: z.number(), time: z.number() }),
    legs: z.tuple([z.object({ shape: z.string().min(2) })]),
  }),
});

export function createValhallaClient(baseUrl) {
  return async function fetchRoute(from, to, signal) {
    const reply = await fetchJson('Valhalla', `${baseUrl}/route`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        locations: [from, to].map(({ lat, lon }) => ({
          lat,
          lon,
          search_cutoff: SNAP_CUTOFF_METERS,
        })),
        costing: 'auto',
        units: 'kilometers',
        directions_type: 'none',
      }),
      signal,
    });
    if (NO_ROUTE_ERROR_CODES.includes(reply.body?.error_code)) throw new ApiError('no_route');
    const { summary, legs } = parseReply(replySchema, reply).trip;
    return {
      polyline: polylineCodec.decode(legs[0].shape, POLYLINE_DECIMALS),
      distanceMeters: Math.round(summary.length * 1000),
      durationSeconds: Math.round(summary.time),
      attribution: '© OpenStreetMap contributors',
    };
  };
}
