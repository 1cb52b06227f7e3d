import {getGenericPassword} from 'react-native-keychain';
import {beforeEach, expect, it, vi} from 'vitest';
import {storage, tokenStore} from '../../app/services/device/storage';

const {files, keychain} = vi.hoisted(() => ({
  files: new Map(),
  keychain: new Map(),
}));

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async key => files.get(key) ?? null,
    setItem: async (key, value) => files.set(key, value),
    getAllKeys: async () => [...files.keys()],
  },
}));
vi.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: vi.fn(
    async ({service}) => keychain.get(service) ?? false,
  ),
  setGenericPassword: async (username, password, {service, accessible}) =>
    keychain.set(service, {username, password, accessible}),
  resetGenericPassword: async ({service}) => keychain.delete(service),
}));

beforeEach(() => tokenStore.write('secret'));

it('keeps the token in this phone’s keychain alone, until it is cleared', async () => {
  expect(await tokenStore.read()).toBe('secret');
  expect([...keychain.values()][0].accessible).toMatch('ThisDeviceOnly');
  expect([...files.values()]).not.toContain('secret');
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

it('erases a token that an earlier install left behind', async () => {
  files.clear();
  expect(await tokenStore.read()).toBeNull();
  expect(keychain.size).toBe(0);
});

it('lists only the app’s own keys, so that erasing them signs nobody out', async () => {
  await storage.setItem('draft', '{}');
  expect(await storage.getAllKeys()).toEqual(['draft']);
});

it('does not take a keychain error for being signed out', async () => {
  getGenericPassword.mockRejectedValue(
    new Error('User interaction is not allowed.'),
  );
  await expect(tokenStore.read()).rejects.toThrow('not allowed');
});
