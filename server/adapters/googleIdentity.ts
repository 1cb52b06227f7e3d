import type {IdentityVerifier} from '../ports/identity';
import {createTokenReader} from './identityToken';

export const GOOGLE_ISSUER = 'https://accounts.google.com';

export function createGoogleIdentity(
  clientIds: string[],
  keysUrl = 'https://www.googleapis.com/oauth2/v3/certs',
): IdentityVerifier {
  const readToken = createTokenReader({
    name: 'Google',
    keysUrl,
    issuers: [GOOGLE_ISSUER, 'accounts.google.com'],
    audiences: clientIds,
  });
  return {
    async verify({identity_token}, now) {
      return {subject: (await readToken(identity_token, now)).sub};
    },
  };
}
