import type {Subscribe} from '../ports/subscription';

/** Keeps the latest value until someone listens, since a launch comes before any screen. */
export function createMailbox<Value>() {
  const listeners = new Set<(value: Value) => void>();
  let unheard: Value | undefined;

  function deliver(value: Value) {
    unheard = listeners.size === 0 ? value : undefined;
    listeners.forEach(listener => listener(value));
  }

  const subscribe: Subscribe<Value> = listener => {
    listeners.add(listener);
    if (unheard !== undefined) {
      deliver(unheard);
    }
    return () => {
      listeners.delete(listener);
    };
  };

  return {deliver, subscribe};
}
