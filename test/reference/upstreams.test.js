import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startEngines } from '../support/upstreamReplies.js';
import { readReferenceText } from './referencePaths.js';

async function serveReply(context, path, reply) {
  const engines = await startEngines();
  context.after(engines.close);
  engines.replies[path] = reply;
  return engines;
}

async function replayRoute(context, name) {
  const { request, response } = JSON.parse(
    readReferenceText('upstream-replies/valhalla', `${name}.json`),
  );
  const engines = await serveReply(context, '/route', response);
  const route = await engines.upstreams.fetchRoute(
    request.body.locations[0],
    request.body.locations.at(-1),
  );
  return { route, sentBody: JSON.parse(engines.requests[0].body), recordedBody: request.body };
}

async function replayForecast(context, fileName) {
  const body = readReferenceText('upstream-replies/open-meteo', fileName);
  return (await serveReply(context, '/v1/forecast', { body })).upstreams.fetchForecast({
    lat: 1,
    lon: 1,
  });
}

async function replaySearch(context, fileName) {
  const body = readReferenceText('upstream-replies/nominatim', fileName);
  return (await serveReply(context, '/search', { body })).upstreams.geocodeAddress('any');
}

test('Valhalla: our request equals the recorded one', async (context) => {
  const { sentBody, recordedBody } = await replayRoute(context, 'route-ok');
  assert.deepEqual(sentBody, recordedBody);
});

test('Valhalla: a route has its length, time and start', async (context) => {
  const { route } = await replayRoute(context, 'route-ok');
  assert.deepEqual(
    [route.distanceMeters, route.durationSeconds, route.polyline[0]],
    [3469, 253, [40.263142, -76.869333]],
  );
});

test('Valhalla: the same start and end is a route of zero length', async (context) => {
  assert.equal((await replayRoute(context, 'route-same-point')).route.distanceMeters, 0);
});

const RECORDINGS_BY_CODE = {
  no_route: ['far-from-road', 'outside-data', 'too-long', 'unconnected'],
  upstream_failed: ['bad-latitude', 'no-costing', 'one-location'],
};
for (const [code, names] of Object.entries(RECORDINGS_BY_CODE)) {
  for (const name of names) {
    test(`Valhalla: ${name} is ${code}`, (context) =>
      assert.rejects(replayRoute(context, `error-${name}`), { code }));
  }
}

test('Open-Meteo: days are the location’s own', async (context) => {
  const { days } = await replayForecast(context, 'forecast-current-3-days.json');
  assert.deepEqual(days[0], {
    date: '2026-10-01',
    conditions: 'Overcast',
    highCelsius: 23.2,
    lowCelsius: 13.1,
  });
});

test('Open-Meteo: null and absent readings are null', async (context) => {
  const { current, days } = await replayForecast(context, 'forecast-nulls.json');
  assert.deepEqual(
    [current.temperatureCelsius, days[1].highCelsius, days[0].lowCelsius],
    [null, null, null],
  );
});

test('Open-Meteo: a bare nan is upstream_failed', (context) =>
  assert.rejects(replayForecast(context, 'not-covered.txt'), { code: 'upstream_failed' }));

test('Nominatim: an address has numeric coordinates', async (context) => {
  assert.equal((await replaySearch(context, 'search-address-london.json')).lat, 51.50344025);
});

test('Nominatim: a postal code has its label', async (context) => {
  assert.match((await replaySearch(context, 'search-postcode-90210.json')).label, /^Beverly Hills/);
});

test('Nominatim: an empty result is address_not_found', (context) =>
  assert.rejects(replaySearch(context, 'search-empty.json'), { code: 'address_not_found' }));
