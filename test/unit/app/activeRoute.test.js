import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import {
  clearActiveRoute,
  selectActiveRoute,
} from '../../../src/features/activeRoute/activeRouteSlice.js';
import { requestRoute } from '../../../src/features/activeRoute/activeRouteThunks.js';
import { launchStore } from '../../support/testStore.js';

async function startRequests(targetIds) {
  const resolvers = {};
  const fetchRoute = ({ to }) => new Promise((resolve) => (resolvers[to.id] = resolve));
  const app = await launchStore({ api: { fetchRoute } });
  for (const id of targetIds) app.dispatch(requestRoute({ start: 'Testville', target: { id } }));
  await flushPromises();
  function sendReply(id) {
    resolvers[id]({ polyline: [[40, -100]], distanceMeters: 1, durationSeconds: 1 });
    return flushPromises();
  }
  return { ...app, sendReply };
}

test('a late reply for an earlier target is ignored', async () => {
  const { select, sendReply } = await startRequests(['first', 'second']);
  await sendReply('second');
  await sendReply('first');
  assert.equal(select(selectActiveRoute).targetId, 'second');
});

test('a reply that arrives after the route was cleared is ignored', async () => {
  const { dispatch, select, sendReply } = await startRequests(['first']);
  dispatch(clearActiveRoute());
  await sendReply('first');
  assert.equal(select(selectActiveRoute), null);
});
