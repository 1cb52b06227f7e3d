import type {Subscribe} from '../../app/services/ports/subscription';

interface Channel<Value> {
  subscribe: Subscribe<Value>;
  emit(value: Value): void;
}

/** With `holds`, what is emitted while nobody listens waits for the first listener. */
export function createChannel<Value = void>({
  holds = false,
} = {}): Channel<Value> {
  const listeners = new Set<(value: Value) => void>();
  const held: Value[] = [];
  return {
    subscribe(listener) {
      listeners.add(listener);
      held.splice(0).forEach(value => listener(value));
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      if (holds && listeners.size === 0) {
        held.push(value);
      }
      listeners.forEach(listener => listener(value));
    },
  };
}
