import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {QueryClient} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import type {Services} from '../services/ports';
import {filtersSlice} from './filters';
import {sessionSlice} from './session';

interface ThunkTools {
  services: Services;
  queryClient: QueryClient;
}

/** The state is tiny, so a slow check says only that the machine is busy. */
const UNTIMED = {warnAfter: Infinity};

const reducer = combineSlices(sessionSlice, filtersSlice);

export function createStore(extraArgument: ThunkTools) {
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument},
        immutableCheck: UNTIMED,
        serializableCheck: UNTIMED,
      }),
  });
}

type State = ReturnType<typeof reducer>;
export type Store = ReturnType<typeof createStore>;
export type Thunk = ThunkAction<
  Promise<void>,
  State,
  ThunkTools,
  UnknownAction
>;

export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<State>();
