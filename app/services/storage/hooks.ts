import {useCallback, useMemo, useSyncExternalStore} from 'react';
import type {z} from 'zod';
import {createProvidedValue} from '../providedValue';
import type {UserStore} from './UserStore';

export const [UserStoreProvider, useUserStore] =
  createProvidedValue<UserStore>('the user’s storage');

/**
 * State that belongs to the signed-in user and outlives the screen, a restart and
 * a 401, such as a draft. Setting it to undefined removes it.
 */
export function useStored<Value>(key: string, schema: z.ZodType<Value>) {
  const store = useUserStore();
  const {subscribe, get} = store.cell(key);
  const stored = useSyncExternalStore(subscribe, get);
  const value = useMemo(() => schema.safeParse(stored).data, [schema, stored]);
  const setValue = useCallback(
    (next: Value | undefined) => store.write(key, next),
    [store, key],
  );
  return [value, setValue] as const;
}
