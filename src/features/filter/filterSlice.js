import { createSlice } from '@reduxjs/toolkit';
import { CATEGORIES } from '@nightlot/domain/enums.js';
import { loadSettings } from '../settings/settingsThunks.js';

export const filterSlice = createSlice({
  name: 'filter',
  // `town` is the chosen `{ name, region, lat, lon }` from which distances are measured.
  initialState: { status: 'all', categories: CATEGORIES, search: '', town: null },
  reducers: {
    statusChosen(state, { payload: status }) {
      state.status = status;
    },
    categoriesChosen(state, { payload: categories }) {
      state.categories = categories;
    },
    filtersCleared(state) {
      state.status = 'all';
      state.categories = CATEGORIES;
    },
    searchChanged(state, { payload: search }) {
      state.search = search;
    },
    townChosen(state, { payload: town }) {
      state.town = town;
      state.search = '';
    },
    townDismissed(state) {
      state.town = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(loadSettings.fulfilled, (state, { payload: settings }) => {
      state.status = settings.defaultStatus;
    }),
  selectors: {
    selectStatusFilter: (state) => state.status,
    selectCategories: (state) => state.categories,
    selectSearch: (state) => state.search,
    selectTown: (state) => state.town,
  },
});

export const {
  statusChosen,
  categoriesChosen,
  filtersCleared,
  searchChanged,
  townChosen,
  townDismissed,
} = filterSlice.actions;
export const { selectStatusFilter, selectCategories, selectSearch, selectTown } =
  filterSlice.selectors;
