import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { compareNewestFirst } from '../utils/clock.js';
import { createFeatureThunk } from './createFeatureThunk.js';

/**
 * The slice, thunks and selectors for saved records that match the zod `schema`, newest first.
 * State changes only after storage has, so a failed write changes nothing.
 */
export function createSavedCollection({ name, keyPrefix, schema, selectId = ({ id }) => id }) {
  const adapter = createEntityAdapter({ selectId, sortComparer: compareNewestFirst });

  const loadRecords = createFeatureThunk(`${name}/load`, (_, { extra }) =>
    extra.records.readRecords(keyPrefix, schema),
  );
  const saveRecord = createFeatureThunk(`${name}/save`, async (record, { extra }) => {
    // Parsing first guarantees that the next launch can read what is written.
    const validRecord = schema.parse(record);
    await extra.records.writeRecord(keyPrefix + selectId(validRecord), validRecord);
    return validRecord;
  });
  const deleteRecord = createFeatureThunk(`${name}/delete`, async (id, { extra }) => {
    await extra.records.deleteRecord(keyPrefix + id);
    return id;
  });

  const slice = createSlice({
    name,
    initialState: adapter.getInitialState(),
    reducers: {},
    extraReducers: (builder) =>
      builder
        .addCase(loadRecords.fulfilled, adapter.setAll)
        .addCase(saveRecord.fulfilled, adapter.setOne)
        .addCase(deleteRecord.fulfilled, adapter.removeOne),
  });

  const { selectAll, selectById } = adapter.getSelectors(slice.selectSlice);
  return { slice, loadRecords, saveRecord, deleteRecord, selectAll, selectById };
}
