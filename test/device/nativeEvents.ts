import {EventEmitter} from 'node:events';

/** An emitter whose subscriptions end with `remove()`, as React Native's and Expo's do. */
export function nativeEvents() {
  const emitter = new EventEmitter();
  function addListener(name, listener) {
    emitter.on(name, listener);
    return {remove: () => emitter.off(name, listener)};
  }
  return {
    addListener,
    addEventListener: addListener,
    emit: (name, value) => emitter.emit(name, value),
  };
}

/** How a native module's rejection reaches JavaScript. */
export const nativeError = (code, message) =>
  Object.assign(new Error(message), {code});
