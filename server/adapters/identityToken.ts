import {createRemoteJWKSet, errors, jwtVerify} from 'jose';
import {Problem, unavailable} from '../problem';

interface Provider {
  name: string;
  keysUrl: string;
  issuers: string[];
  audiences: string[];
}

const OUTAGES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

export function badIdentity(providerName: string): Problem {
  return new Problem(
    'bad_identity',
    `${providerName} didn’t confirm that sign-in. Please try again.`,
  );
}

/** Checks an identity token's signature, issuer, audience and expiry. */
export function createTokenReader(provider: Provider) {
  const keys = createRemoteJWKSet(new URL(provider.keysUrl));
  return async (token: string, now: Date) => {
    try {
      const {payload} = await jwtVerify<{sub: string}>(token, keys, {
        algorithms: ['RS256'],
        issuer: provider.issuers,
        audience: provider.audiences,
        requiredClaims: ['sub', 'exp'],
        currentDate: now,
      });
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError && !OUTAGES.includes(error.code)
        ? badIdentity(provider.name)
        : unavailable(`Signing in with ${provider.name}`, error);
    }
  };
}
