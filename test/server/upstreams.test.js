import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createServer } from '../../server/createServer.js';
import { loadGazetteer } from '../support/testServer.js';
import { ROUTE_POINTS, startEngines } from '../support/upstreamReplies.js';

const ROUTE_URL = '/route?from=40.12345,-100&to=40.1,-100';
const ADDRESS_URL = '/route?start=1+Secret+Road+%26+Co&to=40.1,-100';
const WEATHER_URL = '/weather?lat=40.12345&lon=-100';

async function startProxy(context, overrides) {
  const engines = await startEngines();
  context.after(engines.close);
  const logLines = [];
  const logger = { stream: { write: (line) => logLines.push(line) } };
  const server = await createServer({
    gazetteer: loadGazetteer(),
    upstreams: engines.upstreams,
    logger,
    ...overrides,
  });
  return {
    engines,
    logLines,
    getJson: async (url) => (await server.inject({ url, remoteAddress: '192.0.2.7' })).json(),
  };
}

test('a route is decoded to six decimals, metres and seconds', async (context) => {
  const { getJson } = await startProxy(context);
  assert.deepEqual(await getJson(ROUTE_URL), {
    polyline: ROUTE_POINTS,
    distanceMeters: 19_312,
    durationSeconds: 900,
    attribution: '© OpenStreetMap contributors',
    startLabel: null,
  });
});

test('Valhalla is sent a snap cutoff for both points', async (context) => {
  const { engines, getJson } = await startProxy(context);
  await getJson(ROUTE_URL);
  assert.deepEqual(JSON.parse(engines.requests[0].body).locations, [
    { lat: 40.12345, lon: -100, search_cutoff: 5000 },
    { lat: 40.1, lon: -100, search_cutoff: 5000 },
  ]);
});

test('a postal code resolves without the geocoder', async (context) => {
  const { engines, getJson } = await startProxy(context);
  assert.equal((await getJson('/route?start=84532&to=40,-100')).startLabel, 'Moab, UT');
  assert.deepEqual(
    engines.requests.map(({ url }) => url.pathname),
    ['/route'],
  );
});

test('a street address is geocoded, and its string coordinates become numbers', async (context) => {
  const { engines, getJson } = await startProxy(context);
  await getJson(ADDRESS_URL);
  const [search, route] = engines.requests;
  assert.equal(search.url.searchParams.get('q'), '1 Secret Road & Co');
  assert.equal(JSON.parse(route.body).locations[0].lat, 40.5);
});

test('a missing weather reading stays null, and zero stays zero', async (context) => {
  const { getJson } = await startProxy(context);
  assert.deepEqual((await getJson(WEATHER_URL)).days.slice(1), [
    { date: '2027-01-09', conditions: 'Light rain', highCelsius: 15, lowCelsius: 0 },
    { date: '2027-01-10', conditions: null, highCelsius: null, lowCelsius: null },
  ]);
});

test('weather for one place is fetched once', async (context) => {
  const { engines, getJson } = await startProxy(context);
  await Promise.all([getJson(WEATHER_URL), getJson(WEATHER_URL)]);
  await getJson(WEATHER_URL);
  assert.equal(engines.requests.length, 1);
});

test('a weather failure is not cached', async (context) => {
  const { engines, getJson } = await startProxy(context);
  engines.replies['/v1/forecast'].status = 500;
  await getJson(WEATHER_URL);
  engines.replies['/v1/forecast'].status = 200;
  assert.equal((await getJson(WEATHER_URL)).current.temperatureCelsius, 20);
});

const FAILURES = [
  [
    'a point far from any road',
    ROUTE_URL,
    { '/route': { status: 400, body: { error_code: 171 } } },
    'no_route',
  ],
  [
    'a request that Valhalla rejects',
    ROUTE_URL,
    { '/route': { status: 400, body: { error_code: 124 } } },
    'upstream_failed',
  ],
  [
    'a route of the wrong shape',
    ROUTE_URL,
    { '/route': { body: { trip: {} } } },
    'upstream_failed',
  ],
  ['an empty geocoder result', ADDRESS_URL, { '/search': { body: [] } }, 'address_not_found'],
  [
    'a forecast that is not JSON',
    WEATHER_URL,
    { '/v1/forecast': { body: '{"latitude":nan}' } },
    'upstream_failed',
  ],
  ['an empty latitude', '/weather?lat=&lon=-100', {}, 'invalid_request'],
  ['an impossible target', '/route?from=40,-100&to=91,0', {}, 'invalid_request'],
  ['a route with no start', '/route?to=40,-100', {}, 'invalid_request'],
];
for (const [description, url, replies, code] of FAILURES) {
  test(`${description} is ${code}`, async (context) => {
    const { engines, getJson } = await startProxy(context);
    Object.assign(engines.replies, replies);
    assert.equal((await getJson(url)).code, code);
  });
}

test('an engine with no URL is not_configured', async (context) => {
  const { getJson } = await startProxy(context, { upstreams: {} });
  assert.equal((await getJson(ROUTE_URL)).code, 'not_configured');
});

test('the log of failed requests holds no position, address or IP address', async (context) => {
  const { engines, logLines, getJson } = await startProxy(context);
  for (const path of Object.keys(engines.replies))
    engines.replies[path] = { status: 500, body: 'Secret 40.12' };
  for (const url of [ROUTE_URL, ADDRESS_URL, WEATHER_URL, '/unknown?lat=40.12345'])
    await getJson(url);
  assert.equal(logLines.length, 3);
  assert.doesNotMatch(logLines.join(''), /40\.12|Secret|192\.0\.2\.7/);
});
