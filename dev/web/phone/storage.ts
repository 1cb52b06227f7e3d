import type {
  KeyValueStore,
  TokenStore,
} from '../../../app/services/ports/storage';
import type {PhoneStore} from './state';

/** The part of the browser's storage whose keys start with `prefix`. */
export function createStorage(prefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export function createTokenStore(store: PhoneStore): TokenStore {
  async function write(sessionToken: string | null) {
    store.setState({sessionToken});
  }
  return {
    read: async () => store.getState().sessionToken,
    write,
    clear: () => write(null),
  };
}
