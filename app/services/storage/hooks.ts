import {useCallback, useMemo} from 'react';
import type {z} from 'zod';
import {useCell} from '../cell';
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
  const stored = useCell(store.cell(key));
  const value = useMemo(() => schema.safeParse(stored).data, [schema, stored]);
  const setValue = useCallback(
    (next: Value | undefined) => store.write(key, next),
    [store, key],
  );
  return [value, setValue] as const;
}
