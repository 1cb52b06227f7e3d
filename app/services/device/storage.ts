import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeyValueStore, TokenStore} from '../ports/storage';

const KEYCHAIN_ENTRY = {service: 'app.kerbfind.session'};

// The keychain outlives the app's removal and AsyncStorage doesn't, so a token
// without this mark was left by an earlier install.
const INSTALL_MARK = 'signed-in-on-this-install';

export const storage: KeyValueStore = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  async getAllKeys() {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter(key => key !== INSTALL_MARK);
  },
};

export const tokenStore: TokenStore = {
  async read() {
    if (!(await AsyncStorage.getItem(INSTALL_MARK))) {
      await tokenStore.clear();
    }
    const entry = await getGenericPassword(KEYCHAIN_ENTRY);
    return entry ? entry.password : null;
  },
  async write(token) {
    await setGenericPassword('session', token, {
      ...KEYCHAIN_ENTRY,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARK, 'yes');
  },
  async clear() {
    await resetGenericPassword(KEYCHAIN_ENTRY);
  },
};
