import * as z from 'zod';
import { STATUS_FILTERS } from '@nightlot/domain/enums.js';
import { createFeatureThunk } from '../createFeatureThunk.js';

export const DEFAULT_SETTINGS = { units: 'mi', defaultStatus: 'all' };

// One record per setting, so that two quick changes cannot overwrite each other.
const getKey = (name) => `setting:${name}`;

export const loadSettings = createFeatureThunk('settings/load', async (_, { extra }) => {
  const readSetting = async (name, values) =>
    (await extra.records.readRecord(getKey(name), z.enum(values))) ?? DEFAULT_SETTINGS[name];
  return {
    units: await readSetting('units', ['mi', 'km']),
    defaultStatus: await readSetting('defaultStatus', STATUS_FILTERS),
  };
});

export const saveSetting = createFeatureThunk('settings/save', ({ name, value }, { extra }) =>
  extra.records.writeRecord(getKey(name), value),
);
