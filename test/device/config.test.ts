import {expect, it} from 'vitest';
import {readConfig} from '../../app/config';

const settings = {
  KERBFIND_SERVER_HOST: 'kerbfind.example.org',
  KERBFIND_GOOGLE_CLIENT: '1234-abc',
  KERBFIND_YANDEX_KEY: '',
};

it('makes the server’s address and Google’s client id from the build settings', () => {
  expect(readConfig(settings)).toEqual({
    serverUrl: 'https://kerbfind.example.org',
    googleClientId: '1234-abc.apps.googleusercontent.com',
    yandexKey: '',
  });
});

it.each([
  ['KERBFIND_SERVER_HOST', ''],
  // What is left of a pasted URL, since // starts a comment in an xcconfig file.
  ['KERBFIND_SERVER_HOST', 'https:'],
  ['KERBFIND_GOOGLE_CLIENT', ''],
  ['KERBFIND_GOOGLE_CLIENT', '1234-abc.apps.googleusercontent.com'],
])('says how to mend %s = "%s"', (name, value) => {
  expect(() => readConfig({...settings, [name]: value})).toThrow(
    new RegExp(`Give the .*${name}`, 's'),
  );
});
