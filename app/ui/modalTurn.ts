import {useCallback, useId, useLayoutEffect, useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';
import {createCell} from '../services/cell';

const wanting = createCell<string[]>([]);
const onScreen = createCell<string | null>(null);

/**
 * iOS presents one modal at a time and drops any other. So the newest that wants
 * to show waits until the last has gone, and that one returns afterwards.
 */
export function useModalTurn(wanted: boolean) {
  const id = useId();
  const isNewest = useSyncExternalStore(
    wanting.subscribe,
    () => wanting.get().at(-1) === id,
  );
  const isFree = useSyncExternalStore(
    onScreen.subscribe,
    () => (onScreen.get() ?? id) === id,
  );
  const shown = wanted && isNewest && isFree;

  const endTurn = useCallback(() => {
    if (onScreen.get() === id) {
      onScreen.set(null);
    }
  }, [id]);

  useLayoutEffect(() => {
    if (wanted) {
      // A modal doesn't hear of a keyboard that was already up.
      Keyboard.dismiss();
      wanting.set([...wanting.get(), id]);
      return () => wanting.set(wanting.get().filter(other => other !== id));
    }
  }, [id, wanted]);
  useLayoutEffect(() => {
    if (shown) {
      onScreen.set(id);
    }
  }, [id, shown]);
  useLayoutEffect(() => endTurn, [endTurn]);

  return {shown, endTurn};
}
