import { randomUUID } from 'node:crypto';
import { createAppStore } from '../../src/app/createAppStore.js';
import { loadSavedState } from '../../src/app/loadSavedState.js';
import { connectionChanged } from '../../src/features/connection/connectionSlice.js';
import { createDatasetFile } from './fictionalData.js';

export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** Launches the app's real store on stand-in services, online, with its saved state loaded. */
export async function launchStore({ datasetFile = createDatasetFile(), ...overrides } = {}) {
  const { store, services } = createAppStore({
    storage: createMemoryStorage(),
    bundledData: { meta: datasetFile.meta, loadDataset: () => datasetFile.dataset },
    createId: randomUUID,
    ...overrides,
  });
  const unreadableCount = await store.dispatch(loadSavedState());
  store.dispatch(connectionChanged(true));
  return {
    dispatch: store.dispatch,
    select: (selector) => selector(store.getState(), services.activeDataset.current),
    storage: services.storage,
    unreadableCount,
  };
}
