import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gpxDraftDiscarded, selectGpxImport } from '../../../src/features/gpx/gpxSlice.js';
import { pickGpxFile } from '../../../src/features/gpx/gpxThunks.js';
import { launchStore } from '../../support/testStore.js';

test('a read that fails after the screen has closed leaves no error for the next visit', async () => {
  async function readBytes() {
    app.dispatch(gpxDraftDiscarded());
    return new Uint8Array();
  }
  const app = await launchStore({ pickDocument: async () => ({ size: 0, readBytes }) });
  await app.dispatch(pickGpxFile());
  assert.equal(app.select(selectGpxImport).status, 'idle');
});

test('a picker that fails is reported', async () => {
  const app = await launchStore({ pickDocument: () => Promise.reject(new Error('EACCES')) });
  await app.dispatch(pickGpxFile());
  assert.equal(app.select(selectGpxImport).status, 'failed');
});
