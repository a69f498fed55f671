import { createRequestSlice } from '../createRequestSlice.js';
import { requestWeather } from './weatherThunks.js';

export const weatherSlice = createRequestSlice('weather', requestWeather);

export const clearWeather = weatherSlice.actions.resetRequest;
export const selectWeather = weatherSlice.selectSlice;
