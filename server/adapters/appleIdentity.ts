import {SignJWT} from 'jose';
import {hash, type KeyObject} from 'node:crypto';
import {z} from 'zod';
import type {IdentityVerifier} from '../ports/identity';
import {unavailable} from '../problem';
import {badIdentity, createTokenReader} from './identityToken';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

interface AppleOptions {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  origin?: string;
}

const grantSchema = z.object({refresh_token: z.string()});

export function createAppleIdentity(options: AppleOptions): IdentityVerifier {
  const {bundleId, origin = APPLE_ISSUER} = options;
  const readToken = createTokenReader({
    name: 'Apple',
    keysUrl: `${origin}/auth/keys`,
    issuers: [APPLE_ISSUER],
    audiences: [bundleId],
  });

  async function postForm(path: string, fields: Record<string, string>) {
    const secret = await new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: options.keyId})
      .setIssuer(options.teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(options.privateKey);
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: bundleId,
        client_secret: secret,
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = await response.text();
    if (!response.ok) {
      throw new Error(`Apple answered ${response.status}: ${answer}`);
    }
    return answer;
  }

  async function redeem(code: string) {
    try {
      const fields = {code, grant_type: 'authorization_code'};
      const answer = await postForm('/auth/token', fields);
      return grantSchema.parse(JSON.parse(answer)).refresh_token;
    } catch (error) {
      throw unavailable('Signing in with Apple', error);
    }
  }

  return {
    async verify({identity_token, nonce, authorization_code: code}, now) {
      const claims = await readToken(identity_token, now);
      if (!nonce || claims.nonce !== hash('sha256', nonce)) {
        throw badIdentity('Apple');
      }
      return {
        subject: claims.sub,
        revocationToken: code && (await redeem(code)),
      };
    },
    async revoke(token) {
      await postForm('/auth/revoke', {token, token_type_hint: 'refresh_token'});
    },
  };
}
