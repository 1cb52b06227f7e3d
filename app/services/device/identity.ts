import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import type {Identity, IdentityProvider} from '../ports/identity';

function requireToken(token: string | null): string {
  if (!token) {
    throw new Error('The sign-in gave no identity token.');
  }
  return token;
}

function nullIfCancelled(error: {code?: string}) {
  if (error.code !== appleAuth.Error.CANCELED) {
    throw error;
  }
  return null;
}

// The server revokes Apple's token, and the phone keeps nothing to sign out of.
const apple: IdentityProvider = {
  async signIn() {
    const answer = await appleAuth
      .performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME],
      })
      .catch(nullIfCancelled);
    return (
      answer && {
        credentials: {
          identity_token: requireToken(answer.identityToken),
          // The library gave Apple its hash. The server needs it raw.
          nonce: answer.nonce,
          authorization_code: answer.authorizationCode ?? undefined,
        },
        name: answer.fullName?.givenName ?? null,
      }
    );
  },
};

const google: IdentityProvider = {
  async signIn() {
    const {data} = await GoogleSignin.signIn();
    return (
      data && {
        credentials: {identity_token: requireToken(data.idToken)},
        name: data.user.givenName,
      }
    );
  },
  async signOut() {
    await GoogleSignin.signOut();
  },
  async revoke() {
    await GoogleSignin.revokeAccess();
  },
};

export function createIdentity(googleClientId: string): Identity {
  GoogleSignin.configure({iosClientId: googleClientId});
  return {apple, google};
}
