// Replies written from each engine's contract, with fictional values.
import polylineCodec from '@mapbox/polyline';
import { createUpstreams } from '../../server/upstreams/createUpstreams.js';
import { startLoopbackServer } from './loopbackServer.js';

export const ROUTE_POINTS = [
  [40.000001, -100],
  [40.05, -100.02],
  [40.1, -100],
];

const createDefaultReplies = () => ({
  '/route': {
    body: {
      trip: {
        summary: { length: 19.312, time: 899.6 },
        legs: [{ shape: polylineCodec.encode(ROUTE_POINTS, 6) }],
      },
    },
  },
  '/search': { body: [{ lat: '40.5', lon: '-100.5', display_name: '1 Sample Road, Testville' }] },
  '/v1/forecast': {
    body: {
      utc_offset_seconds: -21600,
      current: {
        temperature_2m: 20,
        weather_code: 2,
        wind_speed_10m: 16.1,
        wind_direction_10m: 315,
      },
      daily: {
        time: ['2027-01-08', '2027-01-09', '2027-01-10'],
        weather_code: [0, 61, null],
        temperature_2m_max: [25, 15, null],
        temperature_2m_min: [10, 0, null],
      },
    },
  },
});

/** Stands in for all three engines. A test edits `replies`; a null reply hangs. */
export async function startEngines() {
  const replies = createDefaultReplies();
  const server = await startLoopbackServer(({ url }) => replies[url.pathname]);
  const upstreams = createUpstreams({
    valhallaUrl: server.url,
    openMeteoUrl: server.url,
    nominatimUrl: server.url,
  });
  return { ...server, replies, upstreams };
}
