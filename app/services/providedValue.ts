import {createContext, use} from 'react';

/** A context with no default: its provider, and the hook that reads it. */
export function createProvidedValue<Value>(name: string) {
  const Provider = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Provider);
    if (value === null) {
      throw new Error(`Nothing above this component provides ${name}.`);
    }
    return value;
  }
  return [Provider, useValue] as const;
}
