import express from 'express';
import {exportJWK, generateKeyPair, SignJWT, type JWTPayload} from 'jose';
import {generateKeyPairSync, hash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {z} from 'zod';
import type {AuthProvider, Credentials} from '../../contract/account';
import {
  APPLE_ISSUER,
  createAppleIdentity,
} from '../../server/adapters/appleIdentity';
import {
  createGoogleIdentity,
  GOOGLE_ISSUER,
} from '../../server/adapters/googleIdentity';
import type {Clock} from '../../server/ports/clock';
import type {Settings} from '../../server/settings';

const GOOGLE_CLIENT_ID = 'kerbfind-dev.apps.googleusercontent.com';
const TOKEN_SECONDS = 600;

const grantSchema = z.object({code: z.string()});
const revocationSchema = z.object({token: z.string()});

export type IdentityProvider = Awaited<
  ReturnType<typeof startIdentityProvider>
>;

/** Plays Apple and Google on loopback, for the real verifiers to talk to. */
export async function startIdentityProvider(settings: Settings, clock: Clock) {
  const {publicKey, privateKey} = await generateKeyPair('RS256');
  const header = {alg: 'RS256', kid: randomUUID()};
  const keys = [{...(await exportJWK(publicKey)), ...header}];
  const revokedTokens: string[] = [];

  const server = express()
    .use(express.urlencoded())
    .get('/auth/keys', (_request, response) => response.json({keys}))
    .post('/auth/token', (request, response) =>
      response.json({
        refresh_token: `refresh-${grantSchema.parse(request.body).code}`,
      }),
    )
    .post('/auth/revoke', (request, response) => {
      revokedTokens.push(revocationSchema.parse(request.body).token);
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function sign(claims: JWTPayload) {
    const exp = Math.floor(clock.now().getTime() / 1000) + TOKEN_SECONDS;
    return new SignJWT({exp, ...claims})
      .setProtectedHeader(header)
      .sign(privateKey);
  }

  return {
    revokedTokens,
    verifiers: {
      apple: createAppleIdentity({
        origin,
        bundleId: settings.APP_BUNDLE_ID,
        teamId: settings.APPLE_TEAM_ID,
        keyId: 'DEVKEY',
        privateKey: generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey,
      }),
      google: createGoogleIdentity([GOOGLE_CLIENT_ID], `${origin}/auth/keys`),
    },

    /** What the provider's sheet would give the app. `claims` override the true ones. */
    async credentialsFor(
      provider: AuthProvider,
      sub: string,
      claims?: JWTPayload,
    ): Promise<Credentials> {
      if (provider === 'google') {
        const google = {sub, iss: GOOGLE_ISSUER, aud: GOOGLE_CLIENT_ID};
        return {identity_token: await sign({...google, ...claims})};
      }
      const nonce = randomUUID();
      const apple = {sub, iss: APPLE_ISSUER, aud: settings.APP_BUNDLE_ID};
      return {
        identity_token: await sign({
          ...apple,
          nonce: hash('sha256', nonce),
          ...claims,
        }),
        nonce,
        authorization_code: randomUUID(),
      };
    },

    close: () => new Promise(resolve => server.close(resolve)),
  };
}
