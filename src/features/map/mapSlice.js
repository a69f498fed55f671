import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import { CONTINENT_REGION } from './mapGeometry.js';

const spanSchema = z.number().min(1e-6).max(720);

export const regionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-360).max(360),
  latitudeDelta: spanSchema,
  // Android reports a negative span while the view includes the antimeridian.
  longitudeDelta: z
    .number()
    .transform((span) => (span < 0 ? span + 360 : span))
    .pipe(spanSchema),
});

export const mapSlice = createSlice({
  name: 'map',
  initialState: {
    region: CONTINENT_REGION,
    // The region that the map has been asked to move to and has not yet been sent.
    requestedRegion: null,
    // While false, the map moves to the traveller as soon as there is a position.
    isViewChosen: false,
  },
  reducers: {
    regionChanged(state, { payload: region }) {
      // A map with no size yet reports an empty or NaN region.
      state.region = regionSchema.safeParse(region).data ?? state.region;
    },
    regionRequested: (state, { payload: region }) => ({
      region,
      requestedRegion: region,
      isViewChosen: true,
    }),
    regionRequestHandled(state) {
      state.requestedRegion = null;
    },
    recentreRequested(state) {
      state.isViewChosen = false;
    },
    mapTouched(state) {
      state.isViewChosen = true;
    },
  },
  selectors: {
    selectRegion: (state) => state.region,
    selectRequestedRegion: (state) => state.requestedRegion,
    selectIsViewChosen: (state) => state.isViewChosen,
  },
});

export const {
  regionChanged,
  regionRequested,
  regionRequestHandled,
  recentreRequested,
  mapTouched,
} = mapSlice.actions;
export const { selectRegion, selectRequestedRegion, selectIsViewChosen } = mapSlice.selectors;
