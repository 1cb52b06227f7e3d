import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {PersistQueryClientProviderProps} from '@tanstack/react-query-persist-client';
import type {KeyValueStore} from '../ports/storage';

export const QUERY_CACHE_KEY = 'answers';

/** Raise it when a persisted answer changes shape: the old ones are then dropped. */
const ANSWER_FORMAT = '1';

export function persistOptionsFor(
  storage: KeyValueStore,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({storage, key: QUERY_CACHE_KEY}),
    buster: ANSWER_FORMAT,
    maxAge: Infinity,
    dehydrateOptions: {
      // A failed refetch leaves the last answer, which is what offline needs.
      shouldDehydrateQuery: ({meta, state}) =>
        Boolean(meta?.persist) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
