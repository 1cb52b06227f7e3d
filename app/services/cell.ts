import {useSyncExternalStore} from 'react';
import type {Subscribe} from './ports/subscription';

/** A value outside React that components can watch. */
export interface Cell<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe: Subscribe;
}

export function createCell<Value>(initial: Value): Cell<Value> {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useCell<Value>({subscribe, get}: Cell<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
