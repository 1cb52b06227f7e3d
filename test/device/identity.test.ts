import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {describe, expect, it, vi} from 'vitest';
import {createIdentity} from '../../app/services/device/identity';
import {credentialsSchema} from '../../contract/account';
import {nativeError} from './nativeEvents';

vi.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: vi.fn(),
    Error: {UNKNOWN: '1000', CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0, FULL_NAME: 1},
  },
}));
vi.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: vi.fn(),
    signIn: vi.fn(),
    signOut: vi.fn(),
    revokeAccess: vi.fn(),
  },
}));

const {apple, google} = createIdentity('client-id');

describe('Sign in with Apple', () => {
  const answer = {
    user: '001234.abcd',
    identityToken: 'jwt',
    authorizationCode: 'code',
    nonce: 'raw-nonce',
    fullName: {givenName: 'Mia', familyName: 'Chen'},
    email: null,
  };

  it('asks for the name alone, and passes on the raw nonce and the code', async () => {
    appleAuth.performRequest.mockResolvedValue(answer);
    expect(await apple.signIn()).toEqual({
      credentials: {
        identity_token: 'jwt',
        nonce: 'raw-nonce',
        authorization_code: 'code',
      },
      name: 'Mia',
    });
    expect(appleAuth.performRequest).toHaveBeenCalledWith({
      requestedOperation: 1,
      requestedScopes: [1],
    });
  });

  it('makes a body that the server takes when Apple leaves fields null', async () => {
    appleAuth.performRequest.mockResolvedValue({
      ...answer,
      fullName: null,
      authorizationCode: null,
    });
    const {credentials, name} = await apple.signIn();
    expect(credentialsSchema.safeParse(credentials).success).toBe(true);
    expect(name).toBeNull();
  });

  it('tells cancelling from failing', async () => {
    appleAuth.performRequest
      .mockRejectedValueOnce(nativeError('1001', 'AuthorizationError 1001'))
      .mockRejectedValueOnce(nativeError('1000', 'AuthorizationError 1000'))
      .mockResolvedValueOnce({...answer, identityToken: null});
    expect(await apple.signIn()).toBeNull();
    await expect(apple.signIn()).rejects.toThrow('1000');
    await expect(apple.signIn()).rejects.toThrow('no identity token');
  });
});

describe('Google sign-in', () => {
  const user = {name: 'Leo Park', givenName: 'Leo', photo: null};

  it('signs in as the iOS client', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: {idToken: 'jwt', user},
    });
    expect(await createIdentity('client-id').google.signIn()).toEqual({
      credentials: {identity_token: 'jwt'},
      name: 'Leo',
    });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      iosClientId: 'client-id',
    });
  });

  it('tells cancelling from failing', async () => {
    GoogleSignin.signIn
      .mockResolvedValueOnce({type: 'cancelled', data: null})
      .mockRejectedValueOnce(nativeError('-2', 'Keychain error'))
      .mockResolvedValueOnce({type: 'success', data: {idToken: null, user}});
    expect(await google.signIn()).toBeNull();
    await expect(google.signIn()).rejects.toThrow('Keychain');
    await expect(google.signIn()).rejects.toThrow('no identity token');
  });

  it('revokes access on deletion, and not on sign-out', async () => {
    await google.signOut();
    expect(GoogleSignin.signOut).toHaveBeenCalledOnce();
    expect(GoogleSignin.revokeAccess).not.toHaveBeenCalled();
    await google.revoke();
    expect(GoogleSignin.revokeAccess).toHaveBeenCalledOnce();
  });
});
