import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {RADIUS_KM} from '../../contract/limits';
import {itemFiltersSchema, type ItemFilters} from '../../contract/nearby';
import {sessionEnded} from './session';

export const DEFAULT_FILTERS = itemFiltersSchema.parse({
  radius_km: RADIUS_KM.default,
});

export const filtersSlice = createSlice({
  name: 'filters',
  initialState: DEFAULT_FILTERS,
  reducers: {
    filtersChosen: (_state, {payload}: PayloadAction<ItemFilters>) => payload,
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, () => DEFAULT_FILTERS),
});

export const {filtersChosen} = filtersSlice.actions;
